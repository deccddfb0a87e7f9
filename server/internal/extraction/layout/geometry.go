package layout

import (
	"cmp"
	"math"
	"slices"
)

// rectangle is an axis-aligned box in the coordinates of the flattened page.
type rectangle struct{ left, top, right, bottom float64 }

// bounded is implemented by every type that embeds a rectangle.
type bounded interface{ getBounds() rectangle }

func (r rectangle) getBounds() rectangle { return r }
func (r rectangle) getWidth() float64    { return r.right - r.left }
func (r rectangle) getHeight() float64   { return r.bottom - r.top }
func (r rectangle) getArea() float64     { return r.getWidth() * r.getHeight() }
func (r rectangle) getCenterX() float64  { return (r.left + r.right) / 2 }
func (r rectangle) getCenterY() float64  { return (r.top + r.bottom) / 2 }

// getOverlapX returns the width that r and other share. A gap is negative.
func (r rectangle) getOverlapX(other rectangle) float64 {
	return min(r.right, other.right) - max(r.left, other.left)
}

// getOverlapY returns the height that r and other share. A gap is negative.
func (r rectangle) getOverlapY(other rectangle) float64 {
	return min(r.bottom, other.bottom) - max(r.top, other.top)
}

// getGap returns the larger of the horizontal and vertical gaps between r and other.
func (r rectangle) getGap(other rectangle) float64 {
	return max(-r.getOverlapX(other), -r.getOverlapY(other))
}

func (r rectangle) unite(other rectangle) rectangle {
	return rectangle{min(r.left, other.left), min(r.top, other.top), max(r.right, other.right), max(r.bottom, other.bottom)}
}

func (r rectangle) expand(margin float64) rectangle {
	return rectangle{r.left - margin, r.top - margin, r.right + margin, r.bottom + margin}
}

// uniteBounds returns the smallest rectangle around items, which must not be empty.
func uniteBounds[T bounded](items []T) rectangle {
	bounds := items[0].getBounds()
	for _, item := range items[1:] {
		bounds = bounds.unite(item.getBounds())
	}
	return bounds
}

// groupIntoColumns splits items, from left to right, at each vertical strip that none of them crosses.
func groupIntoColumns[T bounded](items []T) [][]T {
	return groupByInterval(items, func(r rectangle) (float64, float64) { return r.left, r.right })
}

// groupIntoBands splits items, from top to bottom, at each horizontal strip that none of them
// crosses by more than tolerance.
func groupIntoBands[T bounded](items []T, tolerance float64) [][]T {
	return groupByInterval(items, func(r rectangle) (float64, float64) {
		inset := min(tolerance, r.getHeight()/3)
		return r.top + inset, r.bottom - inset
	})
}

func groupByInterval[T bounded](items []T, getInterval func(rectangle) (start, end float64)) [][]T {
	var groups [][]T
	groupEnd := math.Inf(-1)
	for _, item := range sortBy(items, func(item T) float64 { start, _ := getInterval(item.getBounds()); return start }) {
		start, end := getInterval(item.getBounds())
		if len(groups) == 0 || start > groupEnd {
			groups = append(groups, nil)
		}
		groups[len(groups)-1] = append(groups[len(groups)-1], item)
		groupEnd = max(groupEnd, end)
	}
	return groups
}

func getLeft[T bounded](item T) float64    { return item.getBounds().left }
func getTop[T bounded](item T) float64     { return item.getBounds().top }
func getCenterY[T bounded](item T) float64 { return item.getBounds().getCenterY() }

// getLeftCenter returns the midpoint of the edge at which the word starts.
func (q Quadrilateral) getLeftCenter() Point { return getMidpoint(q[0], q[3]) }

// getRightCenter returns the midpoint of the edge at which the word ends.
func (q Quadrilateral) getRightCenter() Point { return getMidpoint(q[1], q[2]) }

func (q Quadrilateral) getWidth() float64 { return getDistance(q.getLeftCenter(), q.getRightCenter()) }

func (q Quadrilateral) getHeight() float64 {
	return (getDistance(q[0], q[3]) + getDistance(q[1], q[2])) / 2
}

// getAngle returns the reading direction in radians, clockwise from the x axis.
func (q Quadrilateral) getAngle() float64 {
	start, end := q.getLeftCenter(), q.getRightCenter()
	return math.Atan2(end.Y-start.Y, end.X-start.X)
}

// getBounds returns the box around q, in image pixels.
func (q Quadrilateral) getBounds() rectangle {
	bounds := rectangle{q[0].X, q[0].Y, q[0].X, q[0].Y}
	for _, corner := range q[1:] {
		bounds = bounds.unite(rectangle{corner.X, corner.Y, corner.X, corner.Y})
	}
	return bounds
}

func getMidpoint(a, b Point) Point   { return Point{(a.X + b.X) / 2, (a.Y + b.Y) / 2} }
func getDistance(a, b Point) float64 { return math.Hypot(a.X-b.X, a.Y-b.Y) }

func isWithin(a, b, tolerance float64) bool { return math.Abs(a-b) <= tolerance }

// getRatio returns the larger of a and b divided by the smaller.
func getRatio(a, b float64) float64 { return max(a, b) / min(a, b) }

// sortBy returns a copy of items in ascending order of getKey.
func sortBy[T any](items []T, getKey func(T) float64) []T {
	return slices.SortedStableFunc(slices.Values(items), func(a, b T) int { return cmp.Compare(getKey(a), getKey(b)) })
}
