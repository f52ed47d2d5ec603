<g>
  <include part="table"/>
  <include part="spoon"/>
  <random>
    <include part="bowl"/>
    <include part="bowl" vessel="{tint}"/>
  </random>
  <first>
    <include if-title="smoothie|acai|nice cream|whipped berry|hobakjuk|kola kenda" part="liquid" main="{blend}"/>
    <g>
      <include part="liquid" main="{batter +10}"/>
      <scatter of="oat grain" limit="2" coverage=".45" scale="1.15" coat="{batter} 50" shadow="none" area="circle 0 0 115"/>
      <path unless-has="oat grain" d="M-78 30C-96 -50 -10 -104 52 -70M80 -24C98 50 16 104 -46 72M-36 20C-48 -30 20 -52 38 -10" stroke="{batter -5}" stroke-width="7"/>
      <scatter unless-has="piece garnish syrup jam" of="fat yogurt" shape="dollop" limit="1" count="1" scale="2.6" area="circle 0 0 6"/>
      <scatter if-food="chia" shape="dot" colour="#6b6259" count="150" shadow="none" area="circle 0 0 114"/>
    </g>
  </first>
  <path if-has="syrup" d="M-20 -70Q70 -70 20 -40T50 -10T46 26T60 52" stroke="{syrup}" stroke-width="5" stroke-opacity=".7"/>
  <first>
    <g if-has="aromatic dark_sauce chilli seasoning grated fried_egg leaf" unless-title="smoothie">
      <clusters of="vegetable leaf pulse protein cheese" form="cooked" limit="3" radius="98" coverage=".7"/>
      <include part="garnish" transform="scale(.85)"/>
      <include part="fried-egg"/>
    </g>
    <random>
      <include part="porridge-toppings"/>
      <include part="porridge-toppings" transform="rotate(55)"/>
      <include part="porridge-toppings" transform="scale(-1 1) rotate(25)"/>
    </random>
  </first>
</g>
