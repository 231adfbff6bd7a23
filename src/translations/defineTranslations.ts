/** Pairs the two languages of an area. English must have exactly the keys of Spanish. */
export function defineTranslations<Messages>(translations: {
  es: Messages;
  en: NoInfer<Messages>;
}): { es: Messages; en: Messages } {
  return translations;
}
