package onnxmodel

// CreateSession opens a model without rewriting it.
var CreateSession = createSession

// CountFusedOperators returns the number of nodes per operator after fusion.
func CountFusedOperators(encodedModel []byte) (map[string]int, error) {
	modelGraph, err := parseGraph(encodedModel)
	if err != nil {
		return nil, err
	}
	modelGraph.fuseElementwiseNodes()
	counts := map[string]int{}
	for _, current := range modelGraph.nodes {
		counts[current.operator]++
	}
	return counts, nil
}
