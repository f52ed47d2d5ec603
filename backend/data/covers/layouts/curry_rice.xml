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
  <g unless-has="grain mash flour flatbread" if-food="potato|^yam|plantain">
    <path d="M-16 -117A118 118 0 0 0 -16 117C12 60 -18 -40 -16 -117" fill="#c9a254"/>
    <first>
      <scatter if-title="chip" shape="chip" colour="#f9dc82" accent="#d99a3a" count="26" scale="1.3" area="ellipse -58 0 62 108"/>
      <scatter shape="chunk" colour="#f7df94" count="15" scale="1.5" area="ellipse -58 0 60 106"/>
    </first>
  </g>
  <row if-title="katsu" shape="slab" colour="#e9b057" accent="#c47d2c" line="-6 -64 10 64" count="5" scale="1.5"/>
  <path if-has="cream yogurt" unless-has="vegetable protein pulse" d="M44 -24C80 -24 84 20 52 24" stroke="#fff8e8" stroke-width="5"/>
  <include part="garnish" transform="translate(32 0) scale(.82)"/>
</g>
