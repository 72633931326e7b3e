/** `phone` is in E.164 format. `message` prefills the chat. */
export function buildWhatsAppLink(phone: string, message?: string): string {
  const chatUrl = `https://wa.me/${phone.replace('+', '')}`;
  return message === undefined ? chatUrl : `${chatUrl}?text=${encodeURIComponent(message)}`;
}
