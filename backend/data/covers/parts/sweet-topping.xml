<!-- Within a radius of 52. -->
<g>
  <scatter of="yogurt" count="1" scale="2.2" area="circle 0 0 6"/>
  <scatter unless-has="fruit yogurt nut chocolate jam dried_fruit" shape="cube" colour="#fbe596" count="1" scale="1.5" area="circle 0 0 5"/>
  <scatter of="fruit | jam" limit="3" coverage=".7" scale="1.1" area="circle 0 0 52"/>
  <scatter of="nut chocolate dried_fruit seed aril" limit="2" count="11" area="circle 0 0 54"/>
</g>
