<!-- Chopsticks for East Asian seasonings, otherwise a fork. -->
<g>
  <first>
    <include part="fork" if-title="spaghetti|linguine|pasta"/>
    <include part="chopsticks" if-food="miso|gochu|doubanjiang|noodles|hoisin|nori|kimchi"/>
    <include part="chopsticks" if-food="sesame-oil|rice-wine|mirin" if-has="dark_sauce"/>
    <include part="fork"/>
  </first>
</g>
