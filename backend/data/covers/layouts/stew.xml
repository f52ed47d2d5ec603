<g>
  <include part="table"/>
  <random>
    <g>
      <include part="spoon"/>
      <include part="bowl"/>
    </g>
    <g>
      <rect x="-168" y="-32" width="336" height="64" rx="20" stroke="{glaze -8}" stroke-width="13" transform="rotate(-14)"/>
      <include part="bowl" vessel="{glaze}"/>
    </g>
  </random>
  <include part="stew-surface"/>
  <scatter of="grain" limit="1" count="130" coat="{sauce} 25" shadow="none" area="circle 0 0 112"/>
  <include part="stew-pieces"/>
  <include part="garnish"/>
  <first>
    <include if-has="bread" part="bread-slice" transform="translate(-142 98) rotate(50) scale(.52)"/>
    <scatter of="flatbread" count="2" scale="1.6" area="circle -138 92 40"/>
  </first>
</g>
