<g>
  <include part="table"/>
  <include part="tray"/>
  <rect x="-128" y="-98" width="256" height="196" rx="26" fill="#efc374" stroke="#d79a48" stroke-width="7"/>
  <scatter shape="spot" colour="#c07a2c" count="54" scale="1.1" shadow="none" area="rect -122 -92 244 184"/>
  <scatter of="piece" coverage=".2" area="rect -120 -90 240 180"/>
  <scatter of="herb flakes" count="20" area="rect -120 -90 240 180"/>
</g>
