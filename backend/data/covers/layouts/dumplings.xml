<g>
  <include part="table"/>
  <include part="utensil"/>
  <include part="plate" main="{tint}"/>
  <repeat at="0 0 10; 0 0 70; 0 0 130; 0 0 190; 0 0 250; 0 0 310">
    <include part="crescent-dumpling" main="{dough +42}" crust="#d98f3a" transform="translate(0 -84) rotate(24) scale(.92)"/>
  </repeat>
  <include part="dipping-sauce"/>
  <scatter of="herb seed chilli" limit="3" count="22" area="circle 0 0 116"/>
  <include part="props" transform="scale(-1 1)"/>
</g>
