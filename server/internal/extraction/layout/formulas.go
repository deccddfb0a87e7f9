package layout

import (
	"math"
	"regexp"
	"slices"
	"strings"
)

const (
	// minStackShiftEms and maxStackShiftEms bound the distance of a numerator, a denominator or a limit
	// from the formula's axis. Lines of text are further apart.
	minStackShiftEms = 0.4
	maxStackShiftEms = 0.9
	// maxOperandGapEms is the widest space between two parts of a formula that hold words or are stacked.
	maxOperandGapEms = 1.5
	// maxLimitShiftEms is the distance of a limit from its large operator, or of a tall denominator.
	maxLimitShiftEms = 1.4
	// maxFormulaReachEms is half the height of a fraction of fractions.
	maxFormulaReachEms = 2.2
	// columnSearchEms above and below a formula, the text shows the edges of its column.
	columnSearchEms = 7
	// maxOperandWordCount words of a language fit in a numerator: "number of school hours".
	maxOperandWordCount = 4
	// maxInlineOperandEms is the widest numerator or denominator within a line of text.
	maxInlineOperandEms = 3
)

var (
	operatorPattern = regexp.MustCompile(`[=≈≅≡≠≤≥∝×∑∏∫]`)
	// plainWordPattern matches a word that is too long for a product of variables or a function's name.
	plainWordPattern      = regexp.MustCompile(`^(\pL\p{Ll}{3,}|\p{Lu}{5,})[.,:;]?$|\p{Lo}{3}|^(the|is|of|to|we|by|as|for)$`)
	equationNumberPattern = regexp.MustCompile(`^\([A-Z]?\d+([.-]\d+)*[a-z]?\)$`)
)

// joinDisplayedFormulas joins the parts of each formula that is numbered, or stacked as fractions and
// sums are, into one line.
func joinDisplayedFormulas(lines []*textLine) []*textLine {
	seeds := filter(lines, func(l *textLine) bool { return isOperand(l) && operatorPattern.MatchString(l.text) })
	// The widest part lies on the formula's axis.
	for _, seed := range sortBy(seeds, func(l *textLine) float64 { return -l.getWidth() }) {
		if !slices.Contains(lines, seed) {
			continue
		}
		parts := traceFormula(seed, lines)
		number, hasStack := findEquationNumber(uniteBounds(parts), lines), isStacked(parts)
		if !hasStack && number == nil {
			continue
		}
		parts = append(parts, number...)
		formula := newTextLine(orderFormulaWords(parts))
		formula.rectangle, formula.isDisplayedFormula = uniteBounds(parts), true
		if hasStack {
			markFormulaWords(formula.words)
		}
		lines = append(filter(lines, func(l *textLine) bool { return !slices.Contains(parts, l) }), formula)
	}
	return lines
}

// attachInlineOperands moves the numerators and denominators within a sentence into its line.
func attachInlineOperands(lines []*textLine) []*textLine {
	operands := filter(lines, func(l *textLine) bool {
		return l.getWidthInEms() <= maxInlineOperandEms && isOperand(l) && countPlainWords(l) == 0 && hasAlphanumeric(l.text)
	})
	for _, text := range filter(lines, func(l *textLine) bool { return countPlainWords(l) > 1 && !l.isDisplayedFormula }) {
		var attached []*textLine
		if attached, operands = partition(operands, func(l *textLine) bool { return isWithinLine(l, text) }); len(attached) > 0 {
			markFormulaWords(collectWords(attached))
			*text = *newTextLine(orderStacks(collectWords(append(attached, text))))
			lines = filter(lines, func(l *textLine) bool { return !slices.Contains(attached, l) })
		}
	}
	return lines
}

func countPlainWords(line *textLine) int {
	return len(filter(line.words, func(w *word) bool { return w.isPlain }))
}

func isOperand(line *textLine) bool {
	wordCount := countPlainWords(line)
	return !line.isDisplayedFormula && !line.isMonospace() && !startsCaption(line) &&
		(wordCount == 0 || wordCount <= maxOperandWordCount && line.getWidthInEms() < minTextLineEms)
}

// traceFormula returns seed and the operands that reach it through each other.
func traceFormula(seed *textLine, lines []*textLine) []*textLine {
	parts := []*textLine{seed}
	otherColumns := findOtherColumns(seed, lines)
	others := filter(lines, func(l *textLine) bool {
		return l != seed && isWithin(l.getCenterY(), seed.getCenterY(), maxFormulaReachEms*seed.fontSize) && isOperand(l) &&
			!slices.ContainsFunc(otherColumns, func(column rectangle) bool { return column.getOverlapX(l.rectangle) > 0 })
	})
	for index := 0; index < len(parts); index++ {
		var adjacent []*textLine
		adjacent, others = partition(others, func(l *textLine) bool { return isAdjacentOperand(parts[index], l) })
		parts = append(parts, adjacent...)
	}
	return parts
}

// findOtherColumns returns the bounds of the columns of text to the left and the right of seed's own.
func findOtherColumns(seed *textLine, lines []*textLine) []rectangle {
	text := filter(lines, func(l *textLine) bool {
		return isWithin(l.getCenterY(), seed.getCenterY(), columnSearchEms*seed.fontSize) && countPlainWords(l) > 0 && !isOperand(l)
	})
	var columns []rectangle
	for _, column := range groupIntoColumns(text) {
		if bounds := uniteBounds(column); len(column) > 1 && bounds.getOverlapX(seed.rectangle) < 0 {
			columns = append(columns, bounds)
		}
	}
	return columns
}

func isAdjacentOperand(part, other *textLine) bool {
	fontSize := max(part.fontSize, other.fontSize)
	gapEms, shiftEms := -part.getOverlapX(other.rectangle)/fontSize, math.Abs(part.getCenterY()-other.getCenterY())/fontSize
	switch {
	case countPlainWords(other) > 0:
		return gapEms <= maxOperandGapEms && shiftEms <= maxStackShiftEms
	case shiftEms <= maxStackShiftEms:
		return gapEms <= maxWordGapEms
	default:
		// A wide line with a relation of its own is the next step of a derivation.
		isNextStep := strings.Contains(other.text, "=") && other.getWidth() > maxInlineOperandEms*fontSize && other.fontSize > smallPrintRatio*fontSize
		return gapEms <= maxOperandGapEms && shiftEms <= maxLimitShiftEms && !isNextStep
	}
}

// isStacked reports whether parts stand on baselines that are closer than those of lines of text, or
// have a limit in small print.
func isStacked(parts []*textLine) bool {
	return slices.ContainsFunc(parts, func(part *textLine) bool {
		return slices.ContainsFunc(parts, func(other *textLine) bool {
			shiftEms := math.Abs(part.getCenterY()-other.getCenterY()) / part.fontSize
			return shiftEms >= minStackShiftEms && (shiftEms <= maxStackShiftEms || part.fontSize > estimatedSizeRatio*other.fontSize)
		})
	})
}

// findEquationNumber returns the first line to the right of bounds if it is a number in brackets.
func findEquationNumber(bounds rectangle, lines []*textLine) []*textLine {
	beside := sortBy(filter(lines, func(l *textLine) bool { return l.left > bounds.right && l.getOverlapY(bounds) > 0 }), getLeft)
	if len(beside) == 0 || !equationNumberPattern.MatchString(beside[0].text) {
		return nil
	}
	return beside[:1]
}

// orderFormulaWords returns the words of parts from left to right, and each stack from top to bottom.
func orderFormulaWords(parts []*textLine) []*word {
	var runs []*textLine
	for _, part := range parts {
		start := 0
		for index := 1; index <= len(part.words); index++ {
			if index == len(part.words) || part.words[index].left-part.words[index-1].right > part.fontSize/2 {
				runs, start = append(runs, newTextLine(part.words[start:index])), index
			}
		}
	}
	return collectWords(orderStacks(runs))
}

// orderStacks returns items from left to right, and those that stand over each other from top to bottom.
func orderStacks[T bounded](items []T) []T {
	var ordered []T
	for _, stack := range groupIntoColumns(items) {
		for _, band := range groupIntoBands(stack, stack[0].getBounds().getHeight()) {
			ordered = append(ordered, sortBy(band, getLeft)...)
		}
	}
	return ordered
}

// isWithinLine reports whether operand is a numerator or a denominator within the line text.
func isWithinLine(operand, text *textLine) bool {
	return operand.left > text.left && operand.right < text.right+text.fontSize &&
		isWithin(operand.getCenterY(), text.getCenterY(), maxStackShiftEms*text.fontSize) &&
		!slices.ContainsFunc(text.words, func(w *word) bool {
			return w.getOverlapX(operand.rectangle) > 0 && w.isPlain
		})
}

func markFormulaWords(words []*word) {
	for _, item := range words {
		item.isInFormula = true
	}
}
