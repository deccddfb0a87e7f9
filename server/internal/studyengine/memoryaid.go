package studyengine

import "context"

// AidType is the kind of a memory aid.
type AidType string

// The kinds of memory aid.
const (
	AidTypeMnemonic    AidType = "mnemonic"
	AidTypeStory       AidType = "story"
	AidTypeAssociation AidType = "association"
	AidTypePalace      AidType = "palace"
)

// MaxAidTermCount is the number of terms that one draft can hold.
const MaxAidTermCount = 10

// AidRequest asks for one draft.
type AidRequest struct {
	Type  AidType
	Pages []Page
	// Terms holds 2 to MaxAidTermCount terms in the order to remember. Each has a letter or a digit.
	Terms []string
	// Passage is the part of Pages that Terms were chosen from, or empty.
	Passage string
	// Places are the learner's own loci, which start a palace's route.
	Places []string
	// Variation is not negative. Consecutive values give different drafts.
	Variation int
}

// Aid is a draft. A mnemonic or a story has Body and Terms, an association has Pairs, and a palace has Loci.
type Aid struct {
	Title string
	Body  string
	Terms []string
	Pairs []AidPair
	Loci  []AidLocus
}

// AidPair links a term to a mental image.
type AidPair struct {
	Term string
	Cue  string
	// Meaning is a sentence of the pages, or empty.
	Meaning string
}

// AidLocus is one stop on a palace's route.
type AidLocus struct {
	Place string
	Item  string
}

// AidDrafter drafts memory aids.
type AidDrafter interface {
	// DraftAid returns promptly once ctx ends.
	DraftAid(ctx context.Context, request AidRequest) (Aid, error)
}
