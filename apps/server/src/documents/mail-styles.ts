const BORDER = '1px solid #E6E2D8';
const AMOUNT = 'font-size:30px;line-height:1.3;font-weight:600';
const ROW = `padding:10px 0;border-top:${BORDER}`;
/** A field's label and value stand side by side where both fit, and are stacked on a phone. */
const FIELD_PART = 'display:inline-block;vertical-align:top;width:100%';

/** Many mail clients discard style sheets, so every element carries its style inline. */
export const MAIL_STYLES = {
  body: 'margin:0;padding:24px 12px;background:#F7F5F0',
  card: 'width:100%;max-width:560px;color:#13211D;font:16px/1.6 system-ui,Roboto,Arial,sans-serif;word-break:break-word',
  header: 'padding:20px;background:#0C5446;border-radius:20px 20px 0 0',
  issuer: 'margin:0 0 4px;color:#F4BE4F;font-size:14px;font-weight:600',
  title: 'margin:0;color:#FFFFFF;font-size:22px;line-height:1.4;font-weight:600',
  content: `padding:20px 20px 4px;background:#FFFFFF;border:${BORDER};border-top:0;border-radius:0 0 20px 20px`,
  footer: 'padding:16px 20px 0;color:#56645F;font-size:13px;text-align:center',

  heading: 'margin:0 0 8px;font-size:16px;font-weight:600',
  paragraph: 'margin:0 0 16px',
  warning: 'margin:0 0 16px;padding:12px 16px;background:#FCE5E1;color:#B02A1C;border-radius:12px',
  mutedText: 'color:#56645F',
  amount: `${AMOUNT};color:#0C5446`,
  voidAmount: `${AMOUNT};color:#56645F;text-decoration:line-through`,

  list: 'width:100%;margin:0 0 8px;border-collapse:collapse',
  row: ROW,
  fieldLabel: `${FIELD_PART};max-width:220px;color:#56645F;font-size:14px;line-height:25px`,
  fieldValue: `${FIELD_PART};max-width:290px;font-weight:600`,
  count: `${ROW};padding-left:16px;font-size:20px;font-weight:600;text-align:right;white-space:nowrap`,
  note: 'color:#56645F;font-size:14px',
};
