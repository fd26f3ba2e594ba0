#!/usr/bin/env bash
# Unpacks the fonts of fonts.txt, and Debian's word list, into .cache/reader/fonts. Needs npm and apt.
set -euo pipefail
cd "$(dirname "$0")"
packages=$(awk '!/^#/ { print $3 }' fonts.txt | sort -u)
mkdir -p ../../../.cache/reader/fonts
cd ../../../.cache/reader/fonts
for package in $packages wamerican-small; do
  folder=${package#@fontsource/}
  [ -d "$folder" ] && continue
  if [ "$folder" = "$package" ]; then
    apt-get download "$package"
    dpkg -x "$package"_*.deb "$folder"
  else
    archive=$(npm pack --silent "$package")
    mkdir "$folder"
    tar xzf "$archive" -C "$folder" --strip-components=1
  fi
done
