package textlayer

// minLeaderDotCount is more than an ellipsis with a full stop has.
const minLeaderDotCount = 6

// removeDotLeaders drops the rows of dots that lead from an entry to its number in a table of contents.
func removeDotLeaders(glyphs []glyph) []glyph {
	var kept []glyph
	for start, end := 0, 0; start < len(glyphs); start = end {
		for end = start + 1; end < len(glyphs) && glyphs[start].Rune == '.' && glyphs[end].Rune == '.'; {
			end++
		}
		if end-start < minLeaderDotCount {
			kept = append(kept, glyphs[start:end]...)
		}
	}
	return kept
}
