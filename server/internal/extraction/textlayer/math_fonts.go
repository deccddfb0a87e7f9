package textlayer

import (
	"strings"

	"dogear/server/internal/pdfdocument"
)

const (
	// symbolCodeOffset moves the codes of the Symbol font into the private use area, where word
	// processors leave them.
	symbolCodeOffset = 0xf000
	// axisHeightEms is the height of a fraction's bar above the baseline.
	axisHeightEms = 0.25
	// symbolASCII holds the characters that have their ASCII codes in the Symbol font.
	symbolASCII = " !#%&()+,./0123456789:;<=>?[]{|}"
)

// symbolRunes maps the codes of the Symbol font to their characters.
var symbolRunes = pairRunes(
	symbolASCII+"ABCDEFGHIKLMNOPQRSTUWXYZabcdefghijklmnopqrstuwxyz-@¢£¥¬®°±³´µ¶·¸¹º»ÑÎÕÖ×ÞÛåò",
	symbolASCII+"ΑΒΧΔΕΦΓΗΙΚΛΜΝΟΠΘΡΣΤΥΩΞΨΖαβχδεφγηιϕκλμνοπθρστυωξψζ−≅′≤∞←→°±≥×∝∂•÷≠≡≈∇∈∏√⋅⇒⇔∑∫")

// extensionRunes maps the codes of TeX's large operators and brackets to their characters.
var extensionRunes = pairRunes("PXQYRZpqrs\x00\x10\x12\x01\x11\x13!\x02\x14h\"\x03\x15i#\x08\x1an\x1bo", "∑∑∏∏∫∫√√√√((())))[[[[]]]]{{{}}")

// decodeMathCharacter gives a character of a font of mathematical symbols the value that it draws.
func decodeMathCharacter(character pdfdocument.Character) pdfdocument.Character {
	if decoded, isKnown := symbolRunes[character.Rune-symbolCodeOffset]; isKnown && strings.Contains(character.FontName, "Symbol") {
		character.Rune = decoded
	}
	if decoded, isKnown := extensionRunes[character.Rune]; isKnown && strings.Contains(character.FontName, "CMEX") {
		character.Rune = decoded
		// These glyphs hang from their origin, and are centred on the formula's axis.
		drop := rotatePoint(0, character.InkHeight/2+axisHeightEms*character.FontSize, character.Angle)
		character.Origin.X, character.Origin.Y = character.Origin.X+drop.X, character.Origin.Y+drop.Y
	}
	return character
}
