<g>
  <include part="table"/>
  <include part="spoon"/>
  <include part="plate" main="{tint}"/>
  <first>
    <ellipse if-title="flan|toffee|watalappan|gula" cy="36" rx="108" ry="68" fill="#b9691f"/>
    <ellipse cx="4" cy="40" rx="94" ry="56" fill="#2b2118" fill-opacity=".17"/>
  </first>
  <first>
    <include if-title="summer|gelo|pelamushi|moi moi" part="pudding-mould" main="{blend}"/>
    <include part="pudding-mould" main="{batter +10}"/>
  </first>
  <ellipse if-title="flan|toffee|watalappan|gula" cy="-44" rx="64" ry="36" fill="#c47524"/>
  <scatter of="fruit | nut" limit="2" count="5" max-extent="15" area="ellipse 0 -46 46 26"/>
  <scatter of="spice" shape="speck" count="24" scale=".8" shadow="none" area="ellipse 0 -44 52 28"/>
  <scatter of="fruit" limit="2" count="5" max-extent="16" area="ellipse 0 98 66 20"/>
</g>
