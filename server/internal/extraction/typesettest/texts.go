package typesettest

// Paragraphs of the samples.
const (
	sourceText = "A river begins where rain and melting snow gather on high ground. The water runs downhill in thin " +
		"streams, and each stream joins another until the channel is wide enough to carry a boat."
	erosionText = "Moving water wears away the rock beneath it. Stones that roll along the bed grind against each " +
		"other, so they become smaller and rounder with every mile that they travel towards the sea."
	bendText = "On level ground the current slows and the channel starts to wander. It cuts into the outer bank of " +
		"every bend and drops sand on the inner bank, which makes the bend grow from year to year."
	floodText = "After a wet season the river may rise over its banks and cover the fields on either side. The mud " +
		"that it leaves behind is rich in minerals, and farmers have valued such land since ancient times."
	deltaText = "Near the coast the water has too little energy to carry its load. Sand and clay settle in the mouth " +
		"of the river and divide it into many shallow arms, which together form a delta."
	damText = "People build dams to store water for the dry months and to drive turbines. A dam also holds back " +
		"sand, so the beaches and marshes below it shrink unless engineers release a flood now and then."

	// brokenStart and brokenEnd are one paragraph that something interrupts in mid-sentence.
	brokenStart = "Surveyors measure a river by stretching a line from one bank to the other and lowering a small " +
		"propeller into the water at even steps. They multiply the speed at each step by the depth and"
	brokenEnd = "then add up the results. The sum tells them how much water passes in one second, which is the " +
		"figure that every forecast of a flood depends on."
	brokenText = brokenStart + " " + brokenEnd
)
