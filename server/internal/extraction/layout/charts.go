package layout

import (
	"math"
	"slices"
	"strconv"
	"strings"
)

const (
	// minTickCount numbers that fall in equal steps are the vertical axis of a chart.
	minTickCount = 4
	// maxTickStepErrorRatio allows for rounded numbers, and maxTickOffsetEms for uneven boxes.
	maxTickStepErrorRatio = 0.01
	maxTickOffsetEms      = 0.5
	// maxTickRowShare of them have text in their row. A table's column has it in every row.
	maxTickRowShare = 0.75
	// chartMarginEms around the axis holds its title, the legend and the labels of the other axis.
	chartMarginEms = 4
	// maxChartAspectRatio is the width of the widest chart against the height of its axis.
	maxChartAspectRatio = 4
)

// findChartAreas returns the area of each chart that has a numbered vertical axis.
func findChartAreas(blocks []*block) []rectangle {
	lines := sortBy(collectLines(blocks), getTop)
	numbers := filter(lines, func(l *textLine) bool { return !math.IsNaN(parseTick(l)) })
	hasRowNeighbor := func(tick *textLine) bool {
		return slices.ContainsFunc(lines, func(l *textLine) bool {
			return l.getOverlapX(tick.rectangle) < 0 && l.getWidthInEms() < minTextLineEms &&
				isWithin(l.getCenterY(), tick.getCenterY(), edgeToleranceEms*tick.fontSize)
		})
	}
	var areas []rectangle
	for len(numbers) >= minTickCount {
		ticks := traceAxis(numbers)
		numbers = numbers[1:]
		if len(ticks) < minTickCount || getShare(ticks, hasRowNeighbor) > maxTickRowShare {
			continue
		}
		numbers = filter(numbers, func(l *textLine) bool { return !slices.Contains(ticks, l) })
		axis := uniteBounds(ticks)
		area := axis.expand(chartMarginEms * ticks[0].fontSize)
		area.right += maxChartAspectRatio * axis.getHeight()
		for _, item := range blocks {
			if item.left > axis.right && item.getOverlapY(axis) > 0 && isProse(item.lines) {
				area.right = min(area.right, item.left)
			}
		}
		areas = append(areas, area)
	}
	return areas
}

// traceAxis returns numbers[0] and the numbers under it that fall in equal steps at equal distances.
func traceAxis(numbers []*textLine) []*textLine {
	first := numbers[0]
	column := filter(numbers, func(l *textLine) bool { return l == first || l.getOverlapX(first.rectangle) > 0 })
	for index := 1; index < len(column); index++ {
		step, firstStep := parseTick(column[index-1])-parseTick(column[index]), parseTick(first)-parseTick(column[1])
		if step <= 0 || !isWithin(step, firstStep, maxTickStepErrorRatio*firstStep) ||
			!isWithin(column[index].top-column[index-1].top, column[1].top-first.top, maxTickOffsetEms*first.fontSize) {
			return column[:index]
		}
	}
	return column
}

var tickReplacer = strings.NewReplacer(",", "", " ", "", "%", "", "$", "", "−", "-")

// parseTick returns the number that line consists of, or NaN.
func parseTick(line *textLine) float64 {
	value, err := strconv.ParseFloat(tickReplacer.Replace(line.text), 64)
	if err != nil || hasLetter(line.text) {
		return math.NaN()
	}
	return value
}
