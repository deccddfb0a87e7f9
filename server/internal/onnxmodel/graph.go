package onnxmodel

import (
	"encoding/binary"
	"errors"
	"maps"
	"math"
	"slices"

	"google.golang.org/protobuf/encoding/protowire"
)

// Field numbers and enumeration values of https://github.com/onnx/onnx/blob/main/onnx/onnx.proto.
const (
	modelGraphField = 7

	graphNodeField        = 1
	graphInitializerField = 5
	graphInputField       = 11
	graphOutputField      = 12

	nodeInputField     = 1
	nodeOutputField    = 2
	nodeOperatorField  = 4
	nodeAttributeField = 5
	nodeDomainField    = 7

	attributeNameField     = 1
	attributeFloatField    = 2
	attributeIntegerField  = 3
	attributeTensorField   = 5
	attributeIntegersField = 8
	attributeTypeField     = 20
	floatAttributeType     = 1
	integerAttributeType   = 2
	integersAttributeType  = 7

	tensorShapeField    = 1
	tensorDataTypeField = 2
	tensorNameField     = 8
	tensorRawDataField  = 9
	float32DataType     = 1
	int8DataType        = 3

	valueNameField         = 1
	valueTypeField         = 2
	typeTensorField        = 1
	typeElementField       = 1
	typeShapeField         = 2
	shapeDimensionField    = 1
	dimensionSizeField     = 1
	dimensionVariableField = 2
)

// graph is the editable part of an ONNX model.
type graph struct {
	// nodes are in topological order.
	nodes []*node
	// constants replace the model's float32 Constant nodes, by output name.
	constants map[string]tensor
	// otherModelFields and otherGraphFields are written back unchanged.
	otherModelFields, otherGraphFields message
}

type node struct {
	operator        string
	inputs, outputs []string
	// otherFields holds the name and the attributes.
	otherFields message
}

type tensor struct {
	shape  []int
	values []float32
}

func newNode(operator string, inputs []string, output string, otherFields ...field) *node {
	return &node{operator: operator, inputs: inputs, outputs: []string{output}, otherFields: otherFields}
}

func parseGraph(encodedModel []byte) (*graph, error) {
	modelFields, modelErr := parseMessage(encodedModel)
	graphFields, graphErr := modelFields.parseNested(modelGraphField)
	if err := errors.Join(modelErr, graphErr); err != nil {
		return nil, err
	}
	parsed := &graph{
		constants:        map[string]tensor{},
		otherModelFields: modelFields.omitFields(modelGraphField),
		otherGraphFields: graphFields.omitFields(graphNodeField),
	}
	for _, encodedNode := range graphFields.getValues(graphNodeField) {
		if err := parsed.addEncodedNode(encodedNode); err != nil {
			return nil, err
		}
	}
	return parsed, nil
}

func (g *graph) addEncodedNode(encodedNode []byte) error {
	fields, nodeErr := parseMessage(encodedNode)
	tensorFields, tensorErr := fields.parseNested(nodeAttributeField, attributeTensorField)
	if err := errors.Join(nodeErr, tensorErr); err != nil {
		return err
	}
	operator, rawData := string(fields.getValue(nodeOperatorField)), tensorFields.getValue(tensorRawDataField)
	isFloat32 := slices.Equal(tensorFields.getIntegers(tensorDataTypeField), []int{float32DataType})
	if operator == "Constant" && isFloat32 && len(rawData) > 0 {
		values := make([]float32, len(rawData)/binary.Size(float32(0)))
		g.constants[string(fields.getValue(nodeOutputField))] = tensor{shape: tensorFields.getIntegers(tensorShapeField), values: values}
		_, err := binary.Decode(rawData, binary.LittleEndian, values)
		return err
	}
	g.nodes = append(g.nodes, &node{
		operator:    operator,
		inputs:      fields.getStrings(nodeInputField),
		outputs:     fields.getStrings(nodeOutputField),
		otherFields: fields.omitFields(nodeOperatorField, nodeInputField, nodeOutputField),
	})
	return nil
}

// findConsumers returns the nodes that have the value name as an input.
func (g *graph) findConsumers(name string) []*node {
	return slices.DeleteFunc(slices.Clone(g.nodes), func(current *node) bool { return !slices.Contains(current.inputs, name) })
}

func (g *graph) encodeModel() []byte {
	graphFields := slices.Clone(g.otherGraphFields)
	for _, current := range g.nodes {
		graphFields = append(graphFields, current.encodeField())
	}
	for _, name := range slices.Sorted(maps.Keys(g.constants)) {
		// ONNX Runtime logs a warning for each unused initializer.
		if len(g.findConsumers(name)) > 0 {
			graphFields = append(graphFields, g.constants[name].encodeField(name))
		}
	}
	return slices.Concat(g.otherModelFields, message{newMessageField(modelGraphField, graphFields...)}).encode()
}

func (n *node) encodeField() field {
	fields := slices.Concat(n.otherFields, message{newStringField(nodeOperatorField, n.operator)})
	for _, name := range n.inputs {
		fields = append(fields, newStringField(nodeInputField, name))
	}
	for _, name := range n.outputs {
		fields = append(fields, newStringField(nodeOutputField, name))
	}
	return newMessageField(graphNodeField, fields...)
}

func (t tensor) encodeField(name string) field {
	var rawData []byte
	for _, value := range t.values {
		rawData = binary.LittleEndian.AppendUint32(rawData, math.Float32bits(value))
	}
	return newInitializerField(name, float32DataType, t.shape, rawData)
}

func newInitializerField(name string, dataType int, shape []int, rawData []byte) field {
	fields := message{
		newStringField(tensorNameField, name),
		newIntegerField(tensorDataTypeField, dataType),
		{number: tensorRawDataField, wireType: protowire.BytesType, value: rawData},
	}
	for _, size := range shape {
		fields = append(fields, newIntegerField(tensorShapeField, size))
	}
	return newMessageField(graphInitializerField, fields...)
}

func newIntegerAttribute(name string, value int) field {
	return newMessageField(nodeAttributeField, newStringField(attributeNameField, name),
		newIntegerField(attributeTypeField, integerAttributeType), newIntegerField(attributeIntegerField, value))
}

func newFloatAttribute(name string, value float32) field {
	return newMessageField(nodeAttributeField, newStringField(attributeNameField, name),
		newIntegerField(attributeTypeField, floatAttributeType), newFloatField(attributeFloatField, value))
}

func newIntegersAttribute(name string, values ...int) field {
	fields := message{newStringField(attributeNameField, name), newIntegerField(attributeTypeField, integersAttributeType)}
	for _, value := range values {
		fields = append(fields, newIntegerField(attributeIntegersField, value))
	}
	return newMessageField(nodeAttributeField, fields...)
}
