/**
 * Parses as react-native-config's dotenv.gradle does. Unlike in other dotenv parsers, a `#` after
 * a value is part of the value.
 */
export function parseEnvFile(text: string): Record<string, string> {
  const values: Record<string, string> = {}
  for (const line of text.split(/\r\n?|\n/)) {
    const match = /^\s*(?:export\s+)?(?<name>[\w.-]+)\s*=(?<value>.*)$/.exec(line)
    if (match?.groups)
      values[match.groups.name] = match.groups.value.trim().replace(/^['"]|['"]$/g, "")
  }
  return values
}
