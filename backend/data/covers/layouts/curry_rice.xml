<g>
  <include part="table"/>
  <include part="spoon"/>
  <include part="bowl"/>
  <include part="stew-surface"/>
  <include part="stew-pieces"/>
  <scatter unless-has="grain mash" of="flatbread" count="3" scale="2" area="ellipse -118 40 40 80"/>
  <random if-has="grain mash flour">
    <include part="starch-side"/>
    <include part="starch-side" transform="rotate(35)"/>
    <include part="starch-side" transform="rotate(-30)"/>
  </random>
  <path if-has="cream yogurt" d="M44 -24C80 -24 84 20 52 24" stroke="#fff8e8" stroke-width="5"/>
  <include part="garnish" transform="translate(32 0) scale(.82)"/>
</g>
