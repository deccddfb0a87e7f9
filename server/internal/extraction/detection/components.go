package detection

import "image"

const (
	// minTextProbability is the threshold that the model was trained for.
	minTextProbability = 0.3
	// Smaller or fainter components are specks, show-through and picture texture.
	minComponentCellCount   = 12
	minComponentProbability = 0.55
)

// probabilityMap holds, per cell, the probability that the cell is in the core of a text line.
type probabilityMap struct {
	values        []float32
	width, height int
}

// component is a 4-connected set of cells.
type component []image.Point

func findComponents(probabilities probabilityMap) []component {
	var components []component
	isVisited := make([]bool, len(probabilities.values))
	for index, probability := range probabilities.values {
		if probability < minTextProbability || isVisited[index] {
			continue
		}
		cells := probabilities.fillComponent(image.Pt(index%probabilities.width, index/probabilities.width), isVisited)
		if len(cells) >= minComponentCellCount && probabilities.computeMean(cells) >= minComponentProbability {
			components = append(components, cells)
		}
	}
	return components
}

func (m probabilityMap) fillComponent(seed image.Point, isVisited []bool) component {
	bounds := image.Rect(0, 0, m.width, m.height)
	cells := component{seed}
	isVisited[seed.Y*m.width+seed.X] = true
	for next := 0; next < len(cells); next++ {
		for _, offset := range [...]image.Point{{X: 1}, {X: -1}, {Y: 1}, {Y: -1}} {
			neighbor := cells[next].Add(offset)
			index := neighbor.Y*m.width + neighbor.X
			if neighbor.In(bounds) && !isVisited[index] && m.values[index] >= minTextProbability {
				isVisited[index] = true
				cells = append(cells, neighbor)
			}
		}
	}
	return cells
}

func (m probabilityMap) computeMean(cells component) float64 {
	sum := 0.0
	for _, cell := range cells {
		sum += float64(m.values[cell.Y*m.width+cell.X])
	}
	return sum / float64(len(cells))
}
