#!/bin/sh
# An Xcode build phase. Info.plist allows https only, and this script relaxes that for Debug alone.
set -eu

if [ "$CONFIGURATION" = "Debug" ]; then
  # Metro and the dev server use http on the local network.
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
elif ! grep -Eqs "^API_URL *= *[\"']?https://" "$SRCROOT/../.env.production"; then
  echo "error: API_URL in .env.production must start with https:// (see .env.example)" >&2
  exit 1
fi
