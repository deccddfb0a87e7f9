package detection

import (
	"image"
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const thickness = 8

var unitGrid = cellGrid{cellSize: Point{X: 1, Y: 1}}

// buildComponent returns the cells of a band from startX to endX whose top edge is getTop(x).
func buildComponent(startX, endX int, getTop func(x int) int) component {
	var cells component
	for x := startX; x < endX; x++ {
		for y := range thickness {
			cells = append(cells, image.Pt(x, getTop(x)+y))
		}
	}
	return cells
}

func buildStraightComponent(startX, endX, top int) component {
	return buildComponent(startX, endX, func(int) int { return top })
}

func countJoinedLines(components ...component) int {
	return len(joinFragments(components, fitLines(components, unitGrid)))
}

func TestFitLines_FollowsACurve(t *testing.T) {
	getTop := func(x int) int { return 100 + int(math.Round(float64(x*x)/8000)) }
	lines := fitLines([]component{buildComponent(0, 600, getTop)}, unitGrid)
	require.Len(t, lines, 1)
	for _, point := range lines[0].Centerline {
		assert.InDelta(t, getTop(int(point.X))+thickness/2, point.Y, 2)
	}
}

func TestJoinFragments_JoinsAcrossAWordSpace(t *testing.T) {
	assert.Equal(t, 1, countJoinedLines(buildStraightComponent(0, 200, 50), buildStraightComponent(212, 400, 50)))
}

func TestJoinFragments_KeepsColumnsApart(t *testing.T) {
	assert.Equal(t, 2, countJoinedLines(buildStraightComponent(0, 200, 50), buildStraightComponent(230, 400, 50)))
}

func TestJoinFragments_KeepsAdjacentLinesApart(t *testing.T) {
	assert.Equal(t, 2, countJoinedLines(buildStraightComponent(0, 200, 50), buildStraightComponent(212, 400, 70)))
}
