package builtinaid

// acrosticWords holds the word classes of sentencePatterns. Any subject can take any verb, and any
// verb any object. A, S, D, V, Q and O have a word for every letter.
var acrosticWords = map[rune]string{
	// Adjectives for a subject.
	'A': `angry anxious athletic bold brave bossy busy calm cheeky clever clumsy crafty curious daring dizzy dozy dreamy
		eager elderly elegant excited famous fearless fussy friendly gentle giddy greedy grumpy happy hairy hungry
		idle impatient invisible jealous jolly jumpy keen kind lazy lonely lucky little merry mighty moody mad naughty nervous
		nosy nimble old optimistic overworked patient playful polite proud plump quick quiet quirky reckless retired rich
		rowdy shy silly sleepy sneaky stubborn tall thirsty timid tiny tired unruly unlucky upbeat vain valiant vicious
		weary wicked wild wise xenial young youthful zany zealous`,
	// Plural subjects.
	'S': `acrobats actors ants astronauts aunts badgers bakers bears bishops burglars camels cats chefs clowns cowboys
		dentists detectives dinosaurs dolphins donkeys dragons ducks eagles elephants elves explorers farmers ferrets flamingos
		foxes frogs ghosts giants goats gorillas grannies hamsters hedgehogs hippos horses iguanas imps inspectors inventors
		jaguars jesters jockeys judges kangaroos kings kittens knights koalas lawyers leopards lions llamas lobsters
		magicians mermaids mice monkeys mummies nannies newts ninjas nuns nurses octopuses ogres ostriches otters owls
		pandas penguins pirates plumbers poodles professors queens quails rabbits reindeer rhinos robots sailors seals
		sharks spies squirrels teachers tigers toddlers tourists trolls turtles umpires uncles unicorns vampires vets
		Vikings vultures waiters walruses witches wizards wolves xylophonists yaks yetis yodellers zebras zombies zookeepers`,
	// Adverbs that precede the verb.
	'D': `always angrily boldly bravely calmly cheerfully carefully daily dutifully eagerly easily foolishly frantically
		gladly gleefully happily hastily instantly innocently joyfully just keenly kindly lazily lovingly merrily madly never
		noisily often occasionally politely proudly quickly quietly rarely regularly secretly slowly sometimes tenderly
		tirelessly usually urgently vigorously vainly wisely wildly xenially yearningly zealously`,
	// Transitive verbs.
	'V': `adore admire attack auction bake balance borrow bury buy carry chase chew collect crush decorate deliver devour
		dislike drop eat enjoy examine export fetch find fling fry gather gobble grab guard hide hoard hug hurl ignore
		import inspect iron juggle judge jiggle keep kick kiss lick lift lose love make mend microwave munch need nibble
		nudge order offer overcook own paint pinch polish prefer prod quarter quarantine rescue roast roll ration sell smuggle sniff
		squash steal swap taste throw tickle toss trade unpack unwrap use vacuum value varnish want wash wear weigh wrap
		X-ray xerox yank yo-yo zap zest`,
	// Adjectives for an object.
	'Q': `ancient amber awful big blue burnt cheap cold crispy crunchy damp delicious dirty dusty enormous exotic expensive
		flaming fluffy fresh frozen giant glowing golden green heavy hot huge icy imaginary Italian juicy jumbo king-size
		knobbly large leftover lumpy magic massive melting mouldy muddy nasty new nice odd oily orange pickled pink plastic
		purple quaint quivering rainbow red rotten rubber salty smelly soggy spicy sticky tasty tiny toasted tropical ugly
		unusual used valuable velvet vintage warm wet wobbly wooden XL yellow yummy zesty zingy`,
	// Plural or uncountable objects.
	'O': `acorns anchovies apples apricots avocados bagels bananas biscuits boots broccoli cabbages cakes carrots cheese
		coconuts crumpets dates diamonds doughnuts dumplings eclairs eggs earrings envelopes feathers figs fish flowers
		garlic gloves grapes guitars hamburgers hats hazelnuts helmets ice icicles insects jam jelly jewels jumpers kebabs
		kettles kippers kites leeks lemons lettuce lollipops mangoes marshmallows meatballs melons mittens muffins nachos
		noodles nuts olives omelettes onions oranges oysters pancakes peaches pineapples pizzas potatoes prunes pumpkins
		quiches quilts radishes raisins raspberries roses sandwiches sausages slippers socks spaghetti strawberries teapots
		toast tomatoes trumpets turnips ukuleles umbrellas underpants vases vegetables violins waffles walnuts watermelons
		wigs xylophones yams yoghurt yo-yos zips zithers`,
	// An opening for a command.
	'N': `always never please don't just`,
	// Conjunctions.
	'C': `and although because but if once so till unless until while whenever yet`,
	// Prepositions that take a place name.
	'P': `across around in near outside throughout`,
	// Place names.
	'L': `Amsterdam Athens Berlin Brazil Cairo China Denmark Dublin Edinburgh Egypt Finland France Glasgow Greece Hawaii
		Hollywood Iceland India Jamaica Japan Kenya Kyoto Lisbon London Madrid Mexico Naples Norway Oslo Oxford Paris Peru
		Qatar Quebec Rio Rome Spain Sydney Texas Tokyo Uganda Utah Venice Vienna Wales Warsaw Xanadu York Zanzibar Zurich`,
}
