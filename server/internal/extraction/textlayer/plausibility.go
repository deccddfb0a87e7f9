package textlayer

import (
	"bytes"
	"image"
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"dogear/server/internal/lexicon"
	"dogear/server/internal/pdfdocument"
)

const (
	// minScanCoverage of the page lies under one bitmap when the page is, or holds, a scan.
	minScanCoverage = 0.5
	// minCoveredShare of the glyphs lie under the bitmap when they are its hidden layer.
	minCoveredShare = 0.8
	// stampMarginShare of the height, at the top and the bottom, is where a library stamps its scans.
	stampMarginShare = 0.1
	// minBodyGlyphCount glyphs between those margins are more than a watermark.
	minBodyGlyphCount = 20
	// minBodyMarkShare of the area between those margins is more than a rule or a logo.
	minBodyMarkShare = 0.01
	// maxBrokenShare of the characters may be in fonts that look broken: formulas always do.
	maxBrokenShare = 0.2
	// minJudgedLength characters are needed to judge a font.
	minJudgedLength = 40
	// minKnownWordShare of a font's words in the lexicon prove its encoding right.
	minKnownWordShare = 0.3
	// minVowelShare is below that of every language in Latin script. A shifted alphabet has about 0.15.
	minVowelShare = 0.26
	// maxAccentedShare is above that of every language in Latin script. Cyrillic read as Latin-1 has 1.
	maxAccentedShare = 0.6
	// maxMalformedShare of a font's characters may be in words with symbols or capitals inside.
	maxMalformedShare = 0.4
)

var malformedWordPattern = regexp.MustCompile(`[\x{FFFD}\p{Cc}\p{Co}]|[!"#$%&*+<=>?@\\^|~]\S*[!"#$%&*+<=>?@\\^|~]|\p{Ll}\p{Lu}.*\p{Ll}\p{Lu}`)

// isScan reports whether the text that the page shows is a picture or outlines. The hidden layer
// of a scan is another engine's OCR, whose errors could not be flagged.
func isScan(page *pdfdocument.Page, glyphs []glyph) bool {
	hiddenCount, bodyCount := 0, 0
	for _, character := range page.Characters {
		if character.IsInvisible {
			hiddenCount++
		}
	}
	coveredCount := 0
	for _, item := range glyphs {
		if slices.ContainsFunc(page.ForegroundImageBoxes, func(box pdfdocument.Box) bool {
			return box.Left <= item.Origin.X && item.Origin.X <= box.Right && box.Top <= item.Origin.Y && item.Origin.Y <= box.Bottom
		}) {
			coveredCount++
		}
	}
	isCovered := page.ImageCoverage() >= minScanCoverage && float64(coveredCount) >= minCoveredShare*float64(len(glyphs))
	height := float64(page.Image.Rect.Dy())
	for _, item := range glyphs {
		if item.Origin.Y > stampMarginShare*height && item.Origin.Y < (1-stampMarginShare)*height {
			bodyCount++
		}
	}
	isStamped := page.ImageCoverage() >= minScanCoverage && bodyCount < minBodyGlyphCount
	isOutlined := bodyCount == 0 && hasBodyMarks(page.Image)
	return len(glyphs) == 0 || hiddenCount > len(glyphs) || isCovered || isStamped || isOutlined
}

// hasBodyMarks reports whether anything is drawn between the top and the bottom margin.
func hasBodyMarks(rendered *image.RGBA) bool {
	margin := int(stampMarginShare * float64(rendered.Rect.Dy()))
	body := rendered.Pix[margin*rendered.Stride : (rendered.Rect.Dy()-margin)*rendered.Stride]
	// Every byte of an opaque white pixel is 255.
	return float64(bytes.Count(body, []byte{255})) < (1-minBodyMarkShare)*float64(len(body))
}

// hasBrokenEncoding reports whether much of the text is in fonts whose characters are not the
// ones that they draw. It holds for any language: the lexicon can only clear a font.
func hasBrokenEncoding(textsByFont map[string][]string, words *lexicon.Lexicon) bool {
	length, brokenLength := 0, 0
	for fontName, texts := range textsByFont {
		fontLength := utf8.RuneCountInString(strings.Join(texts, ""))
		length += fontLength
		// Program code looks like a broken encoding by every test.
		isJudged := fontLength >= minJudgedLength && !monospaceFontPattern.MatchString(fontName)
		if isJudged && !hasKnownWords(texts, words) && (hasMalformedWords(texts) || hasImplausibleLetters(texts)) {
			brokenLength += fontLength
		}
	}
	return float64(brokenLength) > maxBrokenShare*float64(length)
}

// minJudgedWordLength excludes variables and the short strings that are words by chance.
const minJudgedWordLength = 3

func hasKnownWords(texts []string, words *lexicon.Lexicon) bool {
	wordCount, knownCount := 0, 0
	for _, text := range texts {
		if utf8.RuneCountInString(text) >= minJudgedWordLength {
			wordCount++
			if letters := trimToLetters(text); len(letters) >= minJudgedWordLength && words.Contains(letters) {
				knownCount++
			}
		}
	}
	return float64(knownCount) > minKnownWordShare*float64(wordCount)
}

func hasMalformedWords(texts []string) bool {
	length, malformedLength := 0, 0
	for _, text := range texts {
		length += utf8.RuneCountInString(text)
		if malformedWordPattern.MatchString(text) {
			malformedLength += utf8.RuneCountInString(text)
		}
	}
	return float64(malformedLength) > maxMalformedShare*float64(length)
}

func hasImplausibleLetters(texts []string) bool {
	var letterCount, vowelCount, accentedCount float64
	for _, text := range texts {
		if utf8.RuneCountInString(trimToLetters(text)) < minJudgedWordLength {
			continue
		}
		for _, character := range strings.ToLower(text) {
			if !unicode.Is(unicode.Latin, character) {
				continue
			}
			letterCount++
			if base, _ := utf8.DecodeRuneInString(norm.NFD.String(string(character))); strings.ContainsRune("aeiouyæøı", base) {
				vowelCount++
			}
			if character > unicode.MaxASCII {
				accentedCount++
			}
		}
	}
	return letterCount >= minJudgedLength && (vowelCount < minVowelShare*letterCount || accentedCount > maxAccentedShare*letterCount)
}
