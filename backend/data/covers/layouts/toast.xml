<g>
  <include part="table"/>
  <include part="fork"/>
  <include part="plate" main="{vessel}"/>
  <repeat at="-12 -54 -12 .95; 12 56 -8 .95">
    <include part="bread-slice"/>
    <include part="toast-spread"/>
    <scatter of="piece" limit="3" coverage=".85" max-extent="28" area="ellipse 0 0 80 50"/>
    <row of="fried_egg" line="-30 0 32 0" count="2" scale="1.1"/>
    <scatter of="herb chilli nut aril" limit="2" count="6" area="ellipse 0 0 72 42"/>
    <scatter of="seed flakes grated" count="22" area="ellipse 0 0 70 42"/>
  </repeat>
</g>
