/** Replaces each Lucide icon. Icons are decorative, and their SVG is a sixth of a screen's elements. */
export default function FakeIcon() {
  return null;
}
