<g>
  <include part="table"/>
  <include part="spoon"/>
  <include part="bowl"/>
  <first>
    <include if-title="smoothie|acai|nice cream" part="liquid" main="{blend}"/>
    <g>
      <include part="liquid" main="{batter +22}"/>
      <scatter of="oat grain" limit="2" coverage=".5" coat="{batter} 55" shadow="none" area="circle 0 0 115"/>
      <scatter if-food="chia" shape="dot" colour="#6b6259" count="190" shadow="none" area="circle 0 0 114"/>
    </g>
  </first>
  <path if-has="syrup paste jam" d="M-64 -30Q-20 -80 -30 -30T10 -26T30 6T62 20" stroke="{syrup}" stroke-width="5" stroke-opacity=".7"/>
  <first>
    <g if-has="aromatic dark_sauce chilli seasoning">
      <clusters of="piece" form="cooked" limit="3" radius="98" coverage=".7"/>
      <include part="garnish" transform="scale(.85)"/>
    </g>
    <g>
      <clusters of="fruit nut dried_fruit chocolate aril jam snack vegetable" limit="4" radius="108" coverage=".85"/>
      <scatter of="seed" limit="2" count="44" area="circle 0 0 52"/>
      <scatter if-food="cinnamon|mixed-spice" shape="speck" colour="#b06a35" count="60" scale=".8" shadow="none" area="circle 0 0 50"/>
      <scatter of="herb" count="2" area="circle 0 0 22"/>
    </g>
  </first>
</g>
