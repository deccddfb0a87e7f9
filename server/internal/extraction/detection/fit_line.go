package detection

import (
	"image"
	"math"
	"slices"
)

const (
	// minDirectedElongation is the length-to-thickness ratio below which a component's principal
	// axis is unreliable. Such a component takes the direction of the nearest longer one.
	minDirectedElongation = 3.0
	// smoothingThicknessRatio is the centreline's Gaussian sigma, in thicknesses: it follows the
	// curl of a page but not single ascenders.
	smoothingThicknessRatio = 2.0
	// marginRatio times area over perimeter restores the margin that the model learned to remove.
	marginRatio = 1.6
	// ascenderRatio raises the band, in heights: the model centres it below the letters' middle.
	ascenderRatio = 0.04
	// centerlineSpacing is the approximate distance in pixels between centreline points.
	centerlineSpacing = 5.0
)

// cellGrid maps the cells of a probability map to image pixels.
type cellGrid struct{ origin, cellSize Point }

func (g cellGrid) getCenter(cell image.Point) Point {
	return Point{X: g.origin.X + (float64(cell.X)+0.5)*g.cellSize.X, Y: g.origin.Y + (float64(cell.Y)+0.5)*g.cellSize.Y}
}

// blob is a component in image pixels.
type blob struct {
	points     []Point
	centroid   Point
	axis       Point
	elongation float64
}

// crossSection is the slice of a blob at one position along its axis.
type crossSection struct {
	offsetSum float64
	cellCount float64
}

func fitLines(components []component, grid cellGrid) []TextLine {
	blobs := make([]blob, len(components))
	for index, cells := range components {
		blobs[index] = newBlob(cells, grid)
	}
	lines := make([]TextLine, len(blobs))
	for index, current := range blobs {
		lines[index] = fitLine(current, chooseAxis(current, blobs), math.Sqrt(grid.cellSize.X*grid.cellSize.Y))
	}
	return lines
}

func newBlob(cells component, grid cellGrid) blob {
	result := blob{points: make([]Point, len(cells))}
	for index, cell := range cells {
		result.points[index] = grid.getCenter(cell)
		result.centroid = result.centroid.addScaled(result.points[index], 1/float64(len(cells)))
	}
	var varianceX, varianceY, covariance float64
	for _, point := range result.points {
		delta := point.addScaled(result.centroid, -1)
		varianceX += delta.X * delta.X
		varianceY += delta.Y * delta.Y
		covariance += delta.X * delta.Y
	}
	angle := math.Atan2(2*covariance, varianceX-varianceY) / 2
	if angle < -math.Pi/4 {
		angle += math.Pi // Every vertical line runs downwards.
	}
	result.axis = Point{X: math.Cos(angle), Y: math.Sin(angle)}
	total, spread := varianceX+varianceY, math.Hypot(varianceX-varianceY, 2*covariance)
	result.elongation = math.Sqrt((total + spread) / max(total-spread, 1))
	return result
}

func chooseAxis(current blob, blobs []blob) Point {
	if current.elongation >= minDirectedElongation {
		return current.axis
	}
	axis, nearestDistance := Point{X: 1}, math.Inf(1)
	for _, other := range blobs {
		distance := math.Hypot(other.centroid.X-current.centroid.X, other.centroid.Y-current.centroid.Y)
		if other.elongation >= 2*minDirectedElongation && distance < nearestDistance {
			axis, nearestDistance = other.axis, distance
		}
	}
	return axis
}

func fitLine(current blob, axis Point, cellEdge float64) TextLine {
	sections, firstPosition := sliceBlob(current, axis, cellEdge)
	length := float64(len(sections))
	thickness := float64(len(current.points)) / length
	margin := marginRatio * thickness * length / (2 * (thickness + length))

	// Positions are in cells from the first cross-section.
	start, end := -0.5-margin, length-0.5+margin
	segmentCount := max(1, int((end-start)*cellEdge/centerlineSpacing))
	points := make([]Point, segmentCount+1)
	for index := range points {
		position := start + (end-start)*float64(index)/float64(segmentCount)
		offset := 0.0
		if current.elongation >= 2*minDirectedElongation {
			offset = estimateOffset(sections, position, smoothingThicknessRatio*thickness)
		}
		offset -= ascenderRatio * (thickness + 2*margin) * cellEdge
		points[index] = current.centroid.addScaled(axis, firstPosition+position*cellEdge).addScaled(axis.getNormal(), offset)
	}
	return TextLine{Centerline: resampleEvenly(points), Height: (thickness + 2*margin) * cellEdge}
}

// sliceBlob returns one cross-section per cellEdge along axis, and the position of the first.
func sliceBlob(current blob, axis Point, cellEdge float64) ([]crossSection, float64) {
	positions := make([]float64, len(current.points))
	for index, point := range current.points {
		positions[index] = point.addScaled(current.centroid, -1).computeDot(axis)
	}
	firstPosition := slices.Min(positions)
	sections := make([]crossSection, int(math.Round((slices.Max(positions)-firstPosition)/cellEdge))+1)
	for index, point := range current.points {
		section := &sections[int(math.Round((positions[index]-firstPosition)/cellEdge))]
		section.offsetSum += point.addScaled(current.centroid, -1).computeDot(axis.getNormal())
		section.cellCount++
	}
	return sections, firstPosition
}

// estimateOffset is a local linear regression of the cross-sections' offsets around position.
func estimateOffset(sections []crossSection, position, sigma float64) float64 {
	anchor := min(max(position, sigma/2), float64(len(sections)-1)-sigma/2)
	var weightSum, sumX, sumXX, sumY, sumXY float64
	for index := max(0, int(anchor-3*sigma)); index < min(len(sections), int(anchor+3*sigma)+1); index++ {
		x := float64(index) - anchor
		kernel := math.Exp(-x * x / (2 * sigma * sigma))
		weight, weightedOffset := kernel*sections[index].cellCount, kernel*sections[index].offsetSum
		weightSum += weight
		sumX += weight * x
		sumXX += weight * x * x
		sumY += weightedOffset
		sumXY += weightedOffset * x
	}
	if weightSum == 0 {
		return 0
	}
	// The added 1 keeps the slope finite where a gap leaves a single cross-section in reach.
	slope := (weightSum*sumXY - sumX*sumY) / (weightSum*sumXX - sumX*sumX + 1)
	return (sumY-slope*sumX)/weightSum + slope*(position-anchor)
}

// resampleEvenly returns as many points on the same polyline, equally spaced along it.
func resampleEvenly(points []Point) []Point {
	distances := make([]float64, len(points))
	for index := 1; index < len(points); index++ {
		distances[index] = distances[index-1] + math.Hypot(points[index].X-points[index-1].X, points[index].Y-points[index-1].Y)
	}
	lastIndex := len(points) - 1
	resampled := make([]Point, len(points))
	for index := range resampled {
		distance := distances[lastIndex] * float64(index) / float64(lastIndex)
		next, _ := slices.BinarySearch(distances, distance)
		next = min(max(next, 1), lastIndex)
		fraction := (distance - distances[next-1]) / (distances[next] - distances[next-1])
		resampled[index] = points[next-1].addScaled(points[next].addScaled(points[next-1], -1), fraction)
	}
	return resampled
}
