// One function for each variant of PdfBlock in pdf-document.ts.
#import "theme.typ": border, colors

#let maximum-unbroken-row-count = 4

#let render-amount(data) = {
  let is-void = data.at("isVoid", default: false)
  show: block.with(
    width: 100%,
    inset: (x: 20pt, y: 18pt),
    radius: 14pt,
    fill: if is-void { colors.text-muted } else { colors.summary },
    clip: true,
    breakable: false,
  )
  for radius in (22pt, 42pt, 62pt, 82pt) {
    let ring = circle(radius: radius, stroke: 0.6pt + colors.accent.transparentize(70%))
    place(top + right, dx: radius - 24pt, dy: 8pt - radius, ring)
  }
  set text(fill: colors.primary-subtle)
  set par(spacing: 8pt)
  set strike(stroke: 1.5pt, offset: -0.32em)
  show "₹": set text(weight: 400)
  let amount = if is-void { strike(data.amount) } else { data.amount }
  par(text(size: 1.1em, data.label))
  par(text(size: 34pt, weight: 600, fill: white, amount))
  if "note" in data { par(text(fill: colors.accent, data.note)) }
}

#let render-warning(data) = block(
  width: 100%,
  inset: (x: 20pt, y: 14pt),
  radius: 14pt,
  fill: colors.danger-subtle,
  text(fill: colors.danger, weight: 600, data.text),
)

#let render-fields(data) = block(breakable: false, table(
  columns: (1fr, 2fr),
  inset: (left: 0pt, right: 8pt, y: 7pt),
  stroke: (_, row-index) => if row-index > 0 { (top: border) },
  ..data
    .rows
    .map(row => (text(fill: colors.text-muted, row.label), text(weight: 600, row.value)))
    .flatten(),
))

// Each row starts with an empty cell of no width. In the last row it also spans the total, so that
// a page break cannot separate the two.
#let render-table(data) = {
  set text(size: 0.9em, number-width: "tabular")
  set table.cell(breakable: false)
  let render-anchor-cell = table.cell.with(inset: 0pt, none)
  let render-header-cell(column) = table.cell(
    fill: colors.primary-subtle,
    text(weight: 600, fill: colors.primary, column.label),
  )
  let title-cells = if "title" in data {
    let title = heading(level: 2, data.title)
    (table.cell(colspan: data.columns.len() + 1, inset: (x: 0pt, bottom: 12pt), stroke: none, title),)
  } else { () }
  let render-row((index, cells)) = {
    let precedes-total = "totalRow" in data and index == data.rows.len() - 1
    (render-anchor-cell(rowspan: if precedes-total { 2 } else { 1 }), ..cells)
  }
  let render-total-cell((index, value)) = table.cell(
    x: index + 1,
    y: title-cells.len() + 1 + data.rows.len(),
    fill: colors.background,
    text(weight: 600, value),
  )
  let is-right-aligned(column) = column.at("align", default: "left") == "right"
  let is-wide(column) = column.at("isWide", default: false)

  show: block.with(breakable: data.rows.len() > maximum-unbroken-row-count)
  table(
    columns: (0pt, ..data.columns.map(column => if is-wide(column) { 1fr } else { auto })),
    align: (left, ..data.columns.map(column => if is-right-aligned(column) { right } else { left })),
    inset: (x: 8pt, y: 6.5pt),
    stroke: (_, _) => (bottom: border),
    table.header(..title-cells, render-anchor-cell(), ..data.columns.map(render-header-cell)),
    ..data.rows.enumerate().map(render-row).flatten(),
    ..data.at("totalRow", default: ()).enumerate().map(render-total-cell),
  )
}

#let render-signatures(data) = block(breakable: false, above: 22pt, {
  let width = calc.min(32%, 90% / data.labels.len())
  let render-signature(label) = block(
    width: width,
    inset: (top: 7pt),
    stroke: (top: 0.6pt + colors.text-muted),
    text(size: 0.9em, fill: colors.text-muted, label),
  )
  if "declaration" in data { par(data.declaration) }
  pad(top: 40pt, stack(dir: ltr, spacing: 1fr, ..data.labels.map(render-signature)))
})

#let block-renderers = (
  amount: render-amount,
  fields: render-fields,
  heading: data => heading(level: 2, data.text),
  paragraph: data => par(data.text),
  warning: render-warning,
  table: render-table,
  signatures: render-signatures,
)
