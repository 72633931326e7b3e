// The input is a PdfDocument as JSON. Its strings are values, so Typst never parses them as markup.
#import "blocks.typ": block-renderers
#import "theme.typ": border, colors, emblem, fonts

#let data = json(bytes(sys.inputs.document))
#let is-latin = data.language == "en"

#set document(title: data.title, author: data.issuer.name)

// Fixed edges give all six fonts the same line box. Indic scripts need smaller type and more leading.
#set text(
  font: fonts,
  lang: data.language,
  size: if is-latin { 11pt } else { 10pt },
  // Spaces come from the Latin font, and are too narrow to separate Indic words.
  spacing: if is-latin { 100% } else { 150% },
  fill: colors.text,
  top-edge: 0.75em,
  bottom-edge: -0.15em,
)
#set par(leading: if is-latin { 0.55em } else { 0.8em }, spacing: 1.1em)
#set block(spacing: 16pt)

#show heading: set text(weight: 600)
#show heading.where(level: 1): set text(size: if is-latin { 24pt } else { 20pt })
#show heading.where(level: 1): set block(above: 24pt, below: if is-latin { 9pt } else { 14pt })
#show heading.where(level: 2): set text(size: 13pt, fill: colors.primary)
#show heading.where(level: 2): set block(above: 22pt, below: 10pt)

// A long word has no break opportunity and would overflow the page. A SHA-256 hash is set smaller
// instead of being broken, so that it can be copied in one piece.
#show regex("[[:alnum:]@._]{30,}"): word => {
  if word.text.contains(regex("^[0-9a-f]{64}$")) { return text(size: 8.5pt, ligatures: false, word) }
  word.text.clusters().join(sym.zws)
}

#set page(
  paper: "a4",
  margin: (x: 18mm, top: 25mm, bottom: 24mm),
  background: place(top, rect(width: 100%, height: 7pt, fill: colors.primary)),
  header: context if here().page() > 1 {
    set text(size: 8.5pt, fill: colors.text-muted)
    set par(leading: 0.55em)
    grid(
      columns: (1fr, 1fr),
      column-gutter: 16pt,
      align: (left + bottom, right + bottom),
      data.issuer.name, data.title + if "subtitle" in data { " · " + data.subtitle },
    )
  },
  footer: context {
    set text(size: 8.5pt, fill: colors.text-muted)
    grid(
      columns: (1fr, 56pt),
      align: (left, right),
      inset: (top: 8pt),
      stroke: (top: border),
      data.at("footer", default: ""), counter(page).display("1 / 1", both: true),
    )
  },
)

#grid(
  columns: (56pt, 1fr),
  align: horizon,
  inset: (bottom: 16pt),
  stroke: (bottom: border),
  emblem,
  {
    set par(spacing: 6pt, leading: 6pt)
    par(text(size: 16pt, weight: 600, fill: colors.primary, data.issuer.name))
    for detail in data.issuer.details { par(text(size: 9pt, fill: colors.text-muted, detail)) }
  },
)

#heading(level: 1, data.title)
#if "subtitle" in data { par(text(size: 1.1em, fill: colors.text-muted, data.subtitle)) }

#for item in data.blocks { block-renderers.at(item.type)(item) }
