<g>
  <include part="table"/>
  <include part="bowl" vessel="{glaze}" transform="scale(.95)"/>
  <circle r="108" fill="{sauce #a8642c 50 -14}"/>
  <scatter of="piece nut dried_fruit seed chocolate oat grain dal flatbread bread" coverage="1.15" scale="1.7" max-extent="34" coat="{sauce -8} 14" area="circle 0 0 117"/>
  <scatter unless-has="piece nut oat grain dal flatbread bread" if-has="flour" shape="crisp" colour="{batter}" accent="{batter -20}" coverage="1.4" area="circle 0 0 116"/>
  <scatter if-title="bravas" shape="curd" colour="{sauce}" coverage="1.6" scale="1.6" shadow="none" area="circle 0 0 62"/>
  <scatter of="flakes herb spice" limit="2" count="40" max-extent="7" shadow="none" area="circle 0 0 100"/>
  <include if-title="\bdip\b|nuggets|with peanut butter" part="dipping-sauce" transform="translate(-128 92) scale(1.15)"/>
  <background>
    <scatter of="piece nut dried_fruit" limit="3" count="5" scale="1.4" max-extent="22" area="ellipse 156 100 38 48"/>
  </background>
</g>
