<g>
  <include part="table"/>
  <include part="spoon"/>
  <include part="plate" main="{tint}" transform="scale(.95)"/>
  <include part="round-shadow" transform="translate(7 11) scale(1.08)"/>
  <rect x="80" y="-15" width="56" height="30" rx="14" fill="#fff" transform="rotate(28)"/>
  <circle r="98" fill="#fff"/>
  <include part="liquid" main="{blend}" transform="scale(.73)"/>
  <path if-has="milk cream" d="M0 40C-64 -2 -30 -56 0 -22C30 -56 64 -2 0 40" fill="{blend +72}"/>
  <scatter of="citrus fruit" unless-has="milk cream" limit="1" count="2" scale="1.5" area="circle 0 0 64"/>
  <scatter of="spice cocoa" shape="speck" count="44" scale=".8" shadow="none" area="circle 0 0 62"/>
</g>
