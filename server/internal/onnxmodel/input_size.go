package onnxmodel

// declareImageInput makes the graph's one input a batch of three-channel images of any size.
func (g *graph) declareImageInput(name string) {
	const channelCount = 3
	shape := newMessageField(typeShapeField,
		newMessageField(shapeDimensionField, newStringField(dimensionVariableField, "batch")),
		newMessageField(shapeDimensionField, newIntegerField(dimensionSizeField, channelCount)),
		newMessageField(shapeDimensionField, newStringField(dimensionVariableField, "height")),
		newMessageField(shapeDimensionField, newStringField(dimensionVariableField, "width")))
	tensorType := newMessageField(typeTensorField, newIntegerField(typeElementField, float32DataType), shape)
	input := newMessageField(graphInputField, newStringField(valueNameField, name), newMessageField(valueTypeField, tensorType))
	g.otherGraphFields = append(g.otherGraphFields.omitFields(graphInputField), input)
}

// padAveragePools lets the recogniser's 3x2 pooling window cover two rows, which is all that an
// input of 32 pixels leaves. Padding does not count in the mean, so three rows pool as before.
func (g *graph) padAveragePools() {
	for _, current := range g.nodes {
		if current.operator == "AveragePool" {
			current.otherFields = message{
				newIntegersAttribute("kernel_shape", 3, 2),
				newIntegersAttribute("strides", 3, 2),
				newIntegersAttribute("pads", 0, 0, 1, 0),
			}
		}
	}
}
