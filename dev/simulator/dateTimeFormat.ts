const formatsByOptions = new Map<string, Intl.DateTimeFormat>()

/** Creating a format takes far longer than using it, so formats are cached. */
export function getDateTimeFormat(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const cacheKey = JSON.stringify(options)
  const format = formatsByOptions.get(cacheKey) ?? new Intl.DateTimeFormat("en-GB", options)
  formatsByOptions.set(cacheKey, format)
  return format
}
