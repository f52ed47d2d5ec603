<g>
  <include part="table"/>
  <include part="spoon"/>
  <random>
    <include part="bowl"/>
    <include part="bowl" vessel="{tint}"/>
  </random>
  <first>
    <include if-title="smoothie|acai|nice cream" part="liquid" main="{blend}"/>
    <g>
      <include part="liquid" main="{batter +10}"/>
      <scatter of="oat grain" limit="2" coverage=".45" scale="1.15" coat="{batter} 50" shadow="none" area="circle 0 0 115"/>
      <scatter if-food="chia" shape="dot" colour="#6b6259" count="150" shadow="none" area="circle 0 0 114"/>
    </g>
  </first>
  <path if-has="syrup" d="M-20 -70Q70 -70 20 -40T50 -10T46 26T60 52" stroke="{syrup}" stroke-width="5" stroke-opacity=".7"/>
  <first>
    <g if-has="aromatic dark_sauce chilli seasoning grated fried_egg">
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
