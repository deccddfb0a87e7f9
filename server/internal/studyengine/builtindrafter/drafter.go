// Package builtindrafter writes practice items from the sentences of a page, with rules for English.
// A sentence that no rule can turn into a self-contained question yields nothing.
package builtindrafter

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/jdkato/prose/v3/tag"

	"dogear/server/internal/lexicon"
	"dogear/server/internal/studyengine"
)

// contextPageCount is how many pages on either side supply key terms and wrong choices.
const contextPageCount = 4

// maxSparseItemCount is the item count up to which a page also gets items from fallbackRules.
const maxSparseItemCount = 2

// modeRules lists each mode's drafting function with its limit per page.
var modeRules = []struct {
	draft        func(*source) []candidate
	maxItemCount int
}{
	{draftOpenQuestions, 6},
	{draftQuizItems, 4},
	{draftTeachingPrompts, 2},
	{draftApplyPrompts, 2},
	{draftDrawingPrompts, 1},
}

// fallbackRules serve dense prose, which has few definitions. Each adds at most one item, in a mode that the page lacks.
var fallbackRules = []func(*source) []candidate{draftTopicSentencePrompts, draftNamedTermGaps, draftTermGaps}

// candidate is an item that competes with the others of its mode.
type candidate struct {
	studyengine.Item
	sentenceIndex int
	// topic is equal for candidates that test the same thing, of which only the best is kept.
	topic string
	score float64
}

// Drafter implements studyengine.ItemDrafter. It is safe for concurrent use.
type Drafter struct {
	dictionary *lexicon.Lexicon
}

// New returns a Drafter.
func New(dictionary *lexicon.Lexicon) *Drafter {
	return &Drafter{dictionary: dictionary}
}

// DraftItems implements studyengine.ItemDrafter. The same pages always give the same items.
func (d *Drafter) DraftItems(_ context.Context, request studyengine.ItemRequest) ([]studyengine.Item, error) {
	tagger, err := tag.New()
	if err != nil {
		return nil, fmt.Errorf("load part-of-speech tagger: %w", err)
	}
	pages, pageIndex := selectContextPages(request)
	source := analyzeSource(pages, pageIndex, d.dictionary, tagger)
	var selected []candidate
	for _, rule := range modeRules {
		selected = append(selected, selectBestCandidates(rule.draft(source), rule.maxItemCount)...)
	}
	if len(selected) <= maxSparseItemCount {
		for _, draft := range fallbackRules {
			selected = append(selected, selectBestCandidates(removeCovered(draft(source), selected), 1)...)
		}
	}
	var items []studyengine.Item
	for _, next := range selected {
		items = append(items, next.Item)
	}
	return items, nil
}

// removeCovered drops each candidate that has the mode or the sentence of one in selected.
func removeCovered(candidates, selected []candidate) []candidate {
	return slices.DeleteFunc(candidates, func(next candidate) bool {
		return slices.ContainsFunc(selected, func(other candidate) bool {
			return other.sentenceIndex == next.sentenceIndex || other.Mode == next.Mode
		})
	})
}

func selectContextPages(request studyengine.ItemRequest) (pages []studyengine.Page, pageIndex int) {
	index := slices.IndexFunc(request.ChapterPages, func(page studyengine.Page) bool { return page.ID == request.Page.ID })
	if index < 0 {
		return []studyengine.Page{request.Page}, 0
	}
	start := max(0, index-contextPageCount)
	return request.ChapterPages[start:min(len(request.ChapterPages), index+contextPageCount+1)], index - start
}

// selectBestCandidates returns up to maxCount candidates that differ in topic, prompt and passage, in reading order.
func selectBestCandidates(candidates []candidate, maxCount int) []candidate {
	slices.SortStableFunc(candidates, func(first, second candidate) int { return cmp.Compare(second.score, first.score) })
	var selected []candidate
	for _, next := range candidates {
		isRepeated := slices.ContainsFunc(selected, func(other candidate) bool {
			isSamePassage := other.Passage == next.Passage ||
				next.Mode == studyengine.ItemModeTeaching && (strings.Contains(other.Passage, next.Passage) || strings.Contains(next.Passage, other.Passage))
			return isSamePassage || other.Prompt == next.Prompt || next.topic != "" && other.topic == next.topic
		})
		if !isRepeated && len(selected) < maxCount {
			selected = append(selected, next)
		}
	}
	slices.SortStableFunc(selected, func(first, second candidate) int { return cmp.Compare(first.sentenceIndex, second.sentenceIndex) })
	return selected
}
