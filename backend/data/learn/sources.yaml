# The works against which the health figures were checked. Each was read as a stored excerpt of the page or of a copy.
food-table:
  title: Sorrel’s food table, built mainly from USDA data, for the nutrients in foods
reference-intakes:
  title: Sorrel’s table of the US National Academies’ Dietary Reference Intakes
alammar-peppermint:
  title: "Alammar and others (2019): The impact of peppermint oil on the irritable bowel syndrome"
  url: https://pmc.ncbi.nlm.nih.gov/articles/PMC6337770
ata-iodine:
  title: "American Thyroid Association (2013): The risks of excess iodine"
  url: https://thyroid.org/american-thyroid-association-ata-issues-statement-on-the-potential-risks-of-excess-iodine-ingestion-and-exposure
b12-symptoms:
  title: "Bolt Pharmacy: Signs of low B12"
  url: https://www.boltpharmacy.co.uk/guide/signs-of-low-b12
bean-safety:
  title: "Food Safety Information Council, Australia: Slow cookers and dried beans"
  url: https://foodsafety.asn.au/topic/slow-cookers
dilin-turmeric:
  title: "Halegoua-DeMarzio and others (2022): Liver injury associated with turmeric"
  url: https://pmc.ncbi.nlm.nih.gov/articles/PMC9892270/
ginger-umbrella-review:
  title: Umbrella review of ginger in pregnancy and lactation
  url: https://pmc.ncbi.nlm.nih.gov/articles/PMC11536023
goyal-meditation:
  title: "Goyal and others (2014): Meditation programs for psychological stress and well-being"
  url: https://doi.org/10.1001/jamainternmed.2013.13018
heaney-spinach:
  title: "Heaney, Weaver and Recker (1988): Calcium absorbability from spinach"
  url: https://www.pubmed.gov/3354496/
kopacz-probiotics:
  title: "Kopacz and Phadtare (2022): Probiotics for the prevention of antibiotic-associated diarrhea"
  url: https://pmc.ncbi.nlm.nih.gov/articles/PMC9408191
leftovers-safety:
  title: "Healthily: How to store food and leftovers safely"
  url: https://www.livehealthily.com/self-care/homehygiene-how-to-store-food-and-leftovers-safely
livertox-turmeric:
  title: "LiverTox (US National Institutes of Health): Turmeric, as republished by StoryMD"
  url: https://storymd.com/amp/m8kdoe4fpm
mariotti-protein:
  title: "Mariotti and Gardner (2019): Dietary protein and amino acids in vegetarian diets"
  url: https://pmc.ncbi.nlm.nih.gov/articles/PMC6893534
mayo-peppermint:
  title: "Mayo Clinic Health Letter (2015): Can peppermint oil help irritable bowel syndrome?"
  url: https://healthletter.mayoclinic.com/issues/december-2015/can-peppermint-oil-help-irritable-bowel-syndrome
mja-iron:
  title: "Saunders and others (2012): Iron and vegetarian diets"
  url: https://www.mja.com.au/open/2012/1/2/iron-and-vegetarian-diets
mja-zinc:
  title: "Saunders, Craig and Baines (2012): Zinc and vegetarian diets"
  url: https://mja.com.au/journal/2013/199/4/zinc-and-vegetarian-diets
msd-st-johns-wort:
  title: "MSD Manual: Some drug interactions with St John’s wort"
  url: https://www.msdmanuals.com/home/multimedia/table/some-drug-interactions-with-st-johns-wort
nccih-detox:
  title: "US National Center for Complementary and Integrative Health: Detoxes and cleanses"
  url: https://nccih.nih.gov/health/detoxes-cleanses
nhs-food-labels:
  title: "NHS: Food labels"
  url: http://www.nhs.uk/LiveWell/goodfood/Pages/food-labelling-terms.aspx
nhs-vegan-diet:
  title: "NHS: The vegan diet"
  url: http://www.nhs.uk/Livewell/Vegetarianhealth/Pages/Vegandiets.aspx
phw-vitamin-d:
  title: "Public Health Wales: How much vitamin D do I need?"
  url: https://phw.nhs.wales/topics/latest-information-on-novel-coronavirus-covid-19/vitamin-d-and-covid-19-faqs/vitamin-d-and-covid-19-faqs/how-much-vitamin-d-do-i-need/
phytate-iron:
  title: "American Journal of Clinical Nutrition (1989): Iron absorption in man, ascorbic acid and phytate"
  url: https://pubmed.ncbi.nlm.nih.gov/2911999/
rheumatic-acupuncture:
  title: "Review of acupuncture for rheumatic and musculoskeletal conditions"
  url: https://pmc.ncbi.nlm.nih.gov/articles/PMC3691014
rice-safety:
  title: NHS advice on leftover rice, as reported by Business Insider (2017)
  url: https://www.businessinsider.com.au/how-to-eat-leftover-rice-without-getting-sick-v2-2017-3
rizzo-b12:
  title: "Rizzo and others (2016): Vitamin B12 among vegetarians"
  url: https://pmc.ncbi.nlm.nih.gov/articles/PMC5188422
sherman-acupuncture:
  title: "Sherman and Coeytaux (2009): Acupuncture for chronic back pain, osteoarthritis and headache"
  url: https://pmc.ncbi.nlm.nih.gov/articles/PMC2863344
siegenberg-vitamin-c:
  title: "Siegenberg and others (1991): Ascorbic acid, polyphenols, phytates and iron absorption"
  url: http://www.uptodate.com/contents/iron-requirements-and-iron-deficiency-in-adolescents/abstract/56
stanford-fermented-foods:
  title: "Stanford University: Fermented-food diet increases microbiome diversity"
  url: https://humanbiology.stanford.edu/news/dr-christopher-gardner-co-authors-discover-fermented-food-diet-increases-microbiome-diversity
titchenal-calcium:
  title: "Titchenal and Dobbs (2007): A system to assess the quality of food sources of calcium. Journal of Food Composition and Analysis 20, 717–724"
vegan-society-b12:
  title: "The Vegan Society: Vitamin B12"
  url: https://www.vegansociety.com/resources/nutrition-and-health/nutrients/vitamin-b12
vegan-society-omega-3:
  title: "The Vegan Society: Omega-3 and omega-6 fats"
  url: https://www.vegansociety.com/resources/nutrition-and-health/nutrients/omega-3-and-omega-6-fats
veganhealth-iron:
  title: "Vegan Health: Iron, part 2, research"
  url: https://veganhealth.org/iron-part-2/
veganuary-iodine:
  title: "Veganuary: Iodine in a vegan diet"
  url: https://veganuary.com/en-us/iodine-vegan/
viljoen-ginger:
  title: "Viljoen and others (2014): Ginger for nausea and vomiting in pregnancy, a systematic review"
  url: https://pmc.ncbi.nlm.nih.gov/articles/PMC3995184
viva-vitamin-d:
  title: "Viva! Health: Vitamin D"
  url: https://www.vivahealth.org.uk/a-z/vitamin-d
weerts-peppermint:
  title: "Weerts and others (2020): Efficacy and safety of peppermint oil in irritable bowel syndrome"
  url: https://cris.maastrichtuniversity.nl/en/publications/efficacy-and-safety-of-peppermint-oil-in-a-randomized-double-blin
