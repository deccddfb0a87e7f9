package llm

import "unicode"

const (
	// English prose averages about four characters a token; three leaves a margin.
	lettersPerToken = 3
	// messageOverheadTokenCount covers the chat template around one message.
	messageOverheadTokenCount = 8
)

// GetPromptBudget returns the number of tokens that a prompt may use beside an output of
// maxOutputTokenCount.
func (c *Client) GetPromptBudget(maxOutputTokenCount int) int {
	return c.settings.ContextTokenCount - maxOutputTokenCount
}

// EstimateTokenCount returns a high estimate of the tokens in text, for any common tokenizer.
// Digits, punctuation and characters outside ASCII count as a token each.
func EstimateTokenCount(text string) int {
	letterCount, otherCount := 0, 0
	for _, character := range text {
		if character == ' ' || character <= unicode.MaxASCII && unicode.IsLetter(character) {
			letterCount++
		} else {
			otherCount++
		}
	}
	return (letterCount+lettersPerToken-1)/lettersPerToken + otherCount
}

// EstimatePromptTokenCount returns a high estimate of the tokens in messages.
func EstimatePromptTokenCount(messages []Message) int {
	tokenCount := 0
	for _, message := range messages {
		tokenCount += messageOverheadTokenCount + EstimateTokenCount(message.Content)
	}
	return tokenCount
}
