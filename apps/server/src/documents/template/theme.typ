#let colors = (
  text: rgb("#13211D"),
  text-muted: rgb("#56645F"),
  background: rgb("#F7F5F0"),
  border: rgb("#E6E2D8"),
  primary: rgb("#0C5446"),
  primary-subtle: rgb("#E0F0EA"),
  accent: rgb("#F4BE4F"),
  on-accent: rgb("#2B1D00"),
  danger: rgb("#B02A1C"),
  danger-subtle: rgb("#FCE5E1"),
  summary: gradient.linear(rgb("#0D5B4B"), rgb("#083A31"), space: rgb),
)

#let border = 0.6pt + colors.border

// Typst takes each glyph from the first font that has it, so a name may be in any script.
#let fonts = ("Latin", "Devanagari", "Tamil", "Telugu", "Kannada", "Malayalam").map(
  script => "Anek " + script,
)

// A coin inside a ring of members.
#let emblem = box(width: 44pt, height: 44pt, {
  for index in range(10) {
    let angle = index * 36deg
    let fill = if calc.even(index) { colors.primary } else { colors.primary.lighten(60%) }
    place(
      center + horizon,
      dx: 19pt * calc.sin(angle),
      dy: -19pt * calc.cos(angle),
      circle(radius: 3pt, fill: fill),
    )
  }
  place(center + horizon, circle(radius: 11.5pt, fill: colors.accent))
  place(center + horizon, text(
    size: 15pt,
    weight: 600,
    fill: colors.on-accent,
    top-edge: "bounds",
    bottom-edge: "bounds",
    "₹",
  ))
})
