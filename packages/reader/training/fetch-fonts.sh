#!/usr/bin/env bash
# Unpacks the fonts of fonts.txt, and Debian's word list, into .cache/reader/fonts. Needs npm and apt.
set -euo pipefail
cd "$(dirname "$0")"
packages=$(awk '!/^#/ { print $3 }' fonts.txt | sort -u; printf '@fontsource/noto-%s-sc\n' serif sans)
mkdir -p ../../../.cache/reader/fonts
cd ../../../.cache/reader/fonts
apt-get download $(grep -v '^@' <<<"$packages") wamerican-small
npm pack --silent $(sed -n 's/^@.*/&@5/p' <<<"$packages")
for archive in *.deb; do dpkg -x "$archive" "${archive%%_*}"; done
for archive in fontsource-*.tgz; do
  folder=${archive#fontsource-}
  mkdir -p "${folder%-*}"
  tar xzf "$archive" -C "${folder%-*}" --strip-components=1
done
