#!/usr/bin/env bash
# Compiles the Kotlin that has no Android imports and runs its JUnit tests on the JVM.
#
# Needs kotlinc and java on PATH. These variables default to the paths of Debian's junit4 and
# libgoogle-gson-java packages:
#   JUNIT_CLASSPATH  JUnit 4 and Hamcrest
#   GSON_CLASSPATH   Gson
set -euo pipefail
cd "$(dirname "$0")/.."

junit_classpath="${JUNIT_CLASSPATH:-/usr/share/java/junit4.jar:/usr/share/java/hamcrest.jar}"
gson_classpath="${GSON_CLASSPATH:-/usr/share/java/gson.jar}"
package_path=java/com/blockertags/enforcement
output_directory=build/kotlin-tests

rm -rf "$output_directory"
mkdir -p "$output_directory"
# The language version is the one that the Android build uses.
kotlinc -Werror -language-version 2.1 -api-version 2.1 -include-runtime \
  -classpath "$junit_classpath:$gson_classpath" -d "$output_directory/tests.jar" \
  "android/app/src/main/$package_path" "android/app/src/test/$package_path"

test_classes=()
for test_file in "android/app/src/test/$package_path"/*Test.kt; do
  test_classes+=("com.blockertags.enforcement.$(basename "$test_file" .kt)")
done

exit_code=0
java -classpath "$output_directory/tests.jar:test/fixtures:$junit_classpath:$gson_classpath" \
  org.junit.runner.JUnitCore "${test_classes[@]}" >"$output_directory/junit.log" || exit_code=$?
grep -vE '^\s+at (org\.junit|java\.base)' "$output_directory/junit.log"

# JUnit ends with "OK (3 tests)" or "Tests run: 3,  Failures: 1".
awk -F '[^0-9]+' '
  /^OK \(/ { print $2 " passed, 0 failed" }
  /^Tests run:/ { print $2 - $3 " passed, " $3 " failed" }
' "$output_directory/junit.log"
exit "$exit_code"
