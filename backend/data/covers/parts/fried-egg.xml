<g>
  <scatter of="fried_egg" count="1" scale="1.5" area="circle 0 0 8"/>
</g>
