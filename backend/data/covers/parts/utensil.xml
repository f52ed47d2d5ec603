<!-- Chopsticks for East Asian seasonings, otherwise a fork. -->
<g>
  <first>
    <include part="chopsticks" if-food="sesame-oil|miso|gochu|doubanjiang|noodles|hoisin|nori|kimchi"/>
    <include part="fork"/>
  </first>
</g>
