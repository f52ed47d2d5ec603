# The pages against which the health figures were checked. Each was read as a stored excerpt from `url`.
food-table:
  title: Sorrel’s food table, built mainly from USDA data, for the nutrients in foods
reference-intakes:
  title: Sorrel’s table of the US National Academies’ Dietary Reference Intakes
alammar-peppermint:
  title: "Alammar and others (2019): The impact of peppermint oil on the irritable bowel syndrome"
  url: https://pmc.ncbi.nlm.nih.gov/articles/PMC6337770
ata-iodine:
  title: Report of the American Thyroid Association’s statement on iodine and kelp supplements
  url: https://ign-site.bvssl.ch/american-thyroid-assn-cautions-on-overconsumption-with-supplements.htm
b12-symptoms:
  title: "Family Nutrition Coach: Vitamin B12 in a vegan diet"
  url: https://www.familynutritioncoach.com/vegan-diet-12/
cfs-beans:
  title: "Hong Kong Centre for Food Safety (2018): Natural toxins in raw or undercooked beans"
  url: https://www.cfs.gov.hk/english/multimedia/multimedia_pub/multimedia_pub_fsf_139_04.html
dilin-turmeric:
  title: "Halegoua-DeMarzio and others (2022): Liver injury associated with turmeric"
  url: https://pmc.ncbi.nlm.nih.gov/articles/PMC9892270/
ginger-umbrella-review:
  title: Umbrella review of ginger in pregnancy and lactation
  url: https://pmc.ncbi.nlm.nih.gov/articles/PMC11536023
goyal-meditation:
  title: "Summary of Goyal and others (2014): Meditation programs for psychological stress and well-being"
  url: https://cerebraldefence.com/resources/meditation-programs-for-psychological-stress-and-well-being
heaney-spinach:
  title: "Heaney, Weaver and Recker (1988): Calcium absorbability from spinach"
  url: https://www.pubmed.gov/3354496/
kopacz-probiotics:
  title: "Kopacz and Phadtare (2022): Probiotics for the prevention of antibiotic-associated diarrhea"
  url: https://pmc.ncbi.nlm.nih.gov/articles/PMC9408191
leftovers-safety:
  title: "Get Skill Online: Food safety and hygiene, on chilling and leftovers"
  url: https://getskillonline.com/course/Food-Safety-and-Hygiene/lessons/494/read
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
  title: Zinc and vegetarian diets (2012), abstract
  url: https://core.ac.uk/works/17776473
msd-st-johns-wort:
  title: "MSD Manual: Some drug interactions with St John’s wort"
  url: https://www.msdmanuals.com/home/multimedia/table/some-drug-interactions-with-st-johns-wort
nccih-detox:
  title: "US National Center for Complementary and Integrative Health: Time for a detox? (republished newsletter)"
  url: https://medical-and-health-news-for-you.blogspot.com/2019/02/time-for-detox-science-says-no.html
nccih-mind-body:
  title: "US National Center for Complementary and Integrative Health: Mind-body practices, as republished by BrainLine"
  url: http://www.brainline.org/content/2009/06/mind-body-medicinean-overview.html
nhs-food-labels:
  title: "NHS: Food labels"
  url: http://www.nhs.uk/LiveWell/goodfood/Pages/food-labelling-terms.aspx
nhs-vegan-diet:
  title: "NHS: The vegan diet"
  url: http://www.nhs.uk/Livewell/Vegetarianhealth/Pages/Vegandiets.aspx
peppermint-trials:
  title: Table of five placebo-controlled trials of peppermint oil, 1997 to 2020
  url: https://pmc.ncbi.nlm.nih.gov/articles/PMC7935509/table/T2
rice-safety:
  title: NHS advice on leftover rice, as reported by Business Insider (2017)
  url: https://www.businessinsider.com.au/how-to-eat-leftover-rice-without-getting-sick-v2-2017-3
stanford-fermented-foods:
  title: "Stanford University: Fermented-food diet increases microbiome diversity"
  url: https://humanbiology.stanford.edu/news/dr-christopher-gardner-co-authors-discover-fermented-food-diet-increases-microbiome-diversity
titchenal-calcium:
  title: "Titchenal and Dobbs (2007): A system to assess the quality of food sources of calcium"
  url: https://it.scribd.com/document/184821832/1-s2-0-S0889157506001062-main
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
viva-iodine:
  title: "Viva! Health: Iodine"
  url: https://www.vivahealth.org.uk/a-z/iodine
viva-vitamin-d:
  title: "Viva! Health: Vitamin D, with the UK government’s advice"
  url: https://viva.org.uk/health/vitamin-d/
