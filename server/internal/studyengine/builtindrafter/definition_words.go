package builtindrafter

import "dogear/server/internal/studyengine/textanalysis"

var (
	// opinionWords show that "X is a ..." judges or ranks X and does not define it.
	opinionWords = textanalysis.NewWordSet(`
		important good great bad major key main only same very most more less critical crucial essential big huge serious
		little common popular significant useful effective powerful vital integral fundamental basic excellent ideal typical
		new unique necessary central interesting well-known famous prime chief real true valuable universal dominant different
		leading principal peculiar certain difficult easy rich poor strong frequent familiar classic usual possible potential likely`)
	summingWords = textanalysis.NewWordSet(`thus hence therefore`)
	wordParts    = textanalysis.NewWordSet(`prefix suffix word sense meaning usage`)
	ordinalWords = textanalysis.NewWordSet(`first second third fourth fifth last`)
	// remarkNouns relate their subject to something else, and name no class that it belongs to.
	remarkNouns = textanalysis.NewWordSet(`
		example result reason issue challenge bit lot matter must subject member home symbol sign source cause consequence
		outcome feature aspect factor basis problem threat concern topic case exception alternative solution key focus goal aim
		target cornerstone product term trend country city town village application characteristic requirement prerequisite step
		contributor indicator indication reflection hallmark backbone foundation opposite`)
	quantityNouns = textanalysis.NewWordSet(`amount number ratio rate sum distance measure`)
	// definingNouns are the classes that textbook definitions put a term in.
	definingNouns = textanalysis.NewWordSet(`
		ability act action agreement amount area asset arrangement association belief body branch capacity cell change chemical
		class collection combination compound condition contract degree device difference disease disorder distance document
		enzyme field flow force form group hormone idea increase instrument kind layer length loss measure mechanism method
		mixture molecule movement network number organ organelle organisation organism organization pattern percentage period
		person phase phenomenon policy practice principle probability procedure process program property proportion protein
		protocol quantity range rate ratio reaction region representation relationship rise rule science sequence series set
		situation state statement strategy structure study substance sum system tax technique tendency theory time tissue
		transfer type unit value vessel`)
)
