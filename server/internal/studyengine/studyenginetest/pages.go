// Package studyenginetest holds textbook pages for the tests of the study engines.
package studyenginetest

import (
	"fmt"
	"strconv"
	"strings"

	"dogear/server/internal/studyengine"
)

// MembranePages are three pages of a biology chapter. A sentence runs from the second to the third.
var MembranePages = []studyengine.Page{
	{ID: "membrane", Label: "84", Text: `4.2 Crossing the Membrane

Every cell is wrapped in a plasma membrane, a double layer of phospholipids with proteins set inside. The membrane is selectively permeable: small, uncharged molecules such as oxygen cross it freely, while ions and glucose need the help of a transport protein. Glucose cannot cross the bilayer because it is large and polar.

Diffusion is the net movement of particles from a high concentration to a low concentration. It needs no energy from the cell. For example, carbon dioxide leaves a working muscle by diffusion.

Three factors set the rate of diffusion:

• the steepness of the concentration gradient

• the temperature

• the surface area of the membrane`},
	{ID: "osmosis", Label: "85", Text: `Osmosis

Osmosis is the diffusion of water across a selectively permeable membrane. It happens because dissolved solutes lower the water potential on one side. Water keeps moving until the two sides are in balance. Most of the water passes through channels called aquaporins.

Dr. Peter Agre identified aquaporins in 1992. A red blood cell placed in pure water swells and bursts, since it has no wall. A plant cell survives the same treatment, because its wall`},
	{ID: "transport", Label: "86", Text: `pushes back against the swelling.

Active Transport

Active transport is the movement of a substance against its concentration gradient. The cell pays for it with ATP. Passive transport is any crossing that needs no energy. Active transport and passive transport can both use carrier proteins.

The sodium pump works in three steps. First, it binds sodium ions inside the cell. Next, ATP changes the shape of the pump. Last, the pump releases the sodium outside.`},
}

// BuildLongChapter returns pageCount pages of about 450 words. Each page has words of its own, so
// the vocabulary grows as a real chapter's does.
func BuildLongChapter(pageCount int) []studyengine.Page {
	pages := make([]studyengine.Page, pageCount)
	for pageIndex := range pages {
		var text strings.Builder
		for _, source := range MembranePages {
			text.WriteString(source.Text + "\n\n")
		}
		for sentenceIndex := range 15 {
			prefix := fmt.Sprintf("%c%co%c", 'a'+pageIndex%26, 'a'+pageIndex/26%26, 'a'+sentenceIndex)
			fmt.Fprintf(&text, "The %[1]sase of a %[1]socyte is %[1]sating the %[1]sic %[1]sosomes. ", prefix)
		}
		pages[pageIndex] = studyengine.Page{ID: strconv.Itoa(pageIndex), Label: strconv.Itoa(pageIndex + 1), Text: text.String()}
	}
	return pages
}
