// One function for each variant of PdfBlock in pdf-document.ts.
#import "theme.typ": border, colors

#let render-amount(data) = block(
  width: 100%,
  inset: (x: 20pt, y: 18pt),
  radius: 14pt,
  fill: colors.summary,
  clip: true,
  breakable: false,
  {
    for radius in (22pt, 42pt, 62pt, 82pt) {
      let ring = circle(radius: radius, stroke: 0.6pt + colors.accent.transparentize(70%))
      place(top + right, dx: radius - 24pt, dy: 8pt - radius, ring)
    }
    set text(fill: colors.primary-subtle)
    set par(spacing: 8pt)
    show "₹": set text(weight: 400)
    par(text(size: 1.1em, data.label))
    par(text(size: 34pt, weight: 600, fill: white, data.amount))
    if "note" in data { par(text(fill: colors.accent, data.note)) }
  },
)

#let render-fields(data) = table(
  columns: (1fr, 2fr),
  inset: (left: 0pt, right: 8pt, y: 7pt),
  stroke: (_, row-index) => if row-index > 0 { (top: border) },
  ..data
    .rows
    .map(row => (text(fill: colors.text-muted, row.label), text(weight: 600, row.value)))
    .flatten(),
)

// Numbers get the width that they need, and text shares the rest in proportion to its length.
// Only a column's longest string is measured, so that long tables stay fast.
#let calculate-column-width(column, cells) = {
  let measure-longest(strings) = {
    let longest = strings.sorted(key: string => string.len()).last(default: "")
    measure(text(weight: 600, longest)).width
  }
  let width = calc.max(measure-longest(cells), measure-longest(column.label.split())) + 16pt
  if column.at("align", default: "left") == "right" { return width }

  let maximum-width = if column.at("isWide", default: false) { 200pt } else { 130pt }
  calc.min(width, maximum-width).pt() * 1fr
}

#let render-table(data) = {
  set text(size: 0.9em, number-width: "tabular")
  let total-rows = if "totalRow" in data { (data.totalRow,) } else { () }
  let render-header-cell(column) = table.cell(
    fill: colors.primary-subtle,
    text(weight: 600, fill: colors.primary, column.label),
  )
  let render-total-cell(value) = table.cell(fill: colors.background, text(weight: 600, value))
  set table.cell(breakable: false)

  context table(
    columns: data
      .columns
      .enumerate()
      .map(((index, column)) => {
        calculate-column-width(column, (data.rows + total-rows).map(row => row.at(index)))
      }),
    align: data.columns.map(column => {
      if column.at("align", default: "left") == "right" { right } else { left }
    }),
    inset: (x: 6pt, y: 6.5pt),
    stroke: (_, _) => (bottom: border),
    table.header(..data.columns.map(render-header-cell)),
    ..data.rows.flatten(),
    ..total-rows.flatten().map(render-total-cell),
  )
}

#let render-signatures(data) = grid(
  columns: (1fr, 1fr, 1fr),
  column-gutter: 24pt,
  ..data.labels.map(label => block(breakable: false, inset: (top: 44pt), stack(
    spacing: 7pt,
    line(length: 100%, stroke: 0.6pt + colors.text-muted),
    text(size: 0.9em, fill: colors.text-muted, label),
  ))),
)

#let block-renderers = (
  amount: render-amount,
  fields: render-fields,
  table: render-table,
  heading: data => heading(level: 2, data.text),
  paragraph: data => par(data.text),
  signatures: render-signatures,
)
