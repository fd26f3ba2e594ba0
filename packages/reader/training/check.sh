#!/usr/bin/env bash
# Lints and type-checks the training code, with ruff and mypy from conda-forge.
set -euo pipefail
cd "$(dirname "$0")"
tools=$(cd ../../.. && pwd)/.cache/python-checks
[ -x "$tools/bin/ruff" ] && [ -x "$tools/bin/mypy" ] || micromamba create -y -q -p "$tools" -c conda-forge python=3.12 ruff mypy
"$tools/bin/ruff" check .
"$tools/bin/ruff" format --check .
"$tools/bin/mypy" .
