#!/bin/bash
# Usage: languages.sh SOURCE_DIRECTORY. An Xcode build phase, added by with-languages.ts.
set -e

NODE_BINARY=node
for env_file in "$PROJECT_DIR/.xcode.env" "$PROJECT_DIR/.xcode.env.local"; do
  if [ -f "$env_file" ]; then source "$env_file"; fi
done

cd "$PROJECT_DIR/.."
source_directory="$1"
if [[ "$CONFIGURATION" != *Debug* ]]; then
  "$NODE_BINARY" --require tsx/cjs scripts/languages/verify.ts "$source_directory"
fi

output_directory="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/bundled"
mkdir -p "$output_directory"
rm -rf "$output_directory/languages"
if [ -d "$source_directory" ]; then cp -R "$source_directory" "$output_directory/languages"; fi
