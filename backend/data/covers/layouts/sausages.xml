<g>
  <include part="table"/>
  <include part="fork"/>
  <include part="plate" main="{vessel}"/>
  <include if-title="gravy" part="spread" main="#66381a" transform="translate(22 36) rotate(-30) scale(1.25 1.6)"/>
  <include part="plate-side"/>
  <row shape="sausage" colour="#c97a3a" line="44 -26 26 70" count="3" angle="14" scale="1.4"/>
  <scatter of="aromatic herb" limit="2" count="10" max-extent="11" area="circle 30 30 72"/>
</g>
