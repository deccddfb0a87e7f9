package llmaid

import (
	"fmt"
	"strings"

	"dogear/server/internal/studyengine"
	"dogear/server/internal/studyengine/aidterms"
	"dogear/server/internal/studyengine/textanalysis"
)

func validateParts(request studyengine.AidRequest, parts []part) error {
	if len(parts) != len(request.Terms) {
		return fmt.Errorf("partCount=%d differs from termCount=%d", len(parts), len(request.Terms))
	}
	for index, part := range parts {
		if !isValidPart(request.Type, request.Terms[index], part) {
			return fmt.Errorf("parts[%d] breaks the rule of type=%s", index, request.Type)
		}
	}
	return nil
}

func isValidPart(aidType studyengine.AidType, term string, part part) bool {
	wordCount := len(strings.Fields(part.Text))
	switch aidType {
	case studyengine.AidTypeMnemonic:
		return wordCount == 1 && aidterms.GetInitial(part.Text) == aidterms.GetInitial(term)
	case studyengine.AidTypeStory:
		return strings.Contains(strings.ToLower(part.Text), strings.ToLower(term))
	case studyengine.AidTypePalace:
		return wordCount > 0 && strings.TrimSpace(part.Place) != ""
	default:
		return wordCount > 0
	}
}

func assembleAid(request studyengine.AidRequest, terms []aidterms.Term, parts []part) studyengine.Aid {
	aid := studyengine.Aid{Title: aidterms.BuildTitle(request.Terms)}
	texts := make([]string, len(parts))
	for index, part := range parts {
		texts[index] = strings.TrimSpace(part.Text)
	}
	switch request.Type {
	case studyengine.AidTypeMnemonic:
		aid.Terms, aid.Body = request.Terms, textanalysis.Capitalize(strings.TrimRight(strings.Join(texts, " "), ".!?"))+"."
	case studyengine.AidTypeStory:
		aid.Terms, aid.Body = request.Terms, strings.Join(texts, "\n\n")
	case studyengine.AidTypeAssociation:
		for index, term := range terms {
			aid.Pairs = append(aid.Pairs, studyengine.AidPair{Term: term.Text, Cue: texts[index], Meaning: term.Meaning})
		}
	case studyengine.AidTypePalace:
		aid.Loci = make([]studyengine.AidLocus, max(len(terms), len(request.Places)))
		for index, term := range terms {
			aid.Loci[index] = studyengine.AidLocus{Place: parts[index].Place, Item: strings.TrimSuffix(texts[index], ".") + ": " + term.Text}
		}
		for index, place := range request.Places {
			aid.Loci[index].Place = place
		}
	}
	return aid
}
