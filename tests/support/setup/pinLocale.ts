// Node reads its default locale from the environment at startup, before Jest can set it.
Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
  construct: (DateTimeFormat, [locale = 'en-US', options]) => new DateTimeFormat(locale, options),
});
