<g>
  <include part="table"/>
  <include part="fork"/>
  <include part="bowl"/>
  <circle r="108" fill="{piece sauce 40 -12}"/>
  <first>
    <include if-has="grain" if-food="tomato-puree|passata" part="grain-bed" main="{grain #e8702a 65}"/>
    <include if-has="grain" part="grain-bed" main="{grain}"/>
  </first>
  <include if-has="noodle" part="noodle-nest" main="{noodle}"/>
  <first>
    <scatter if-has="grain noodle" of="leaf" coverage=".3" area="circle 0 0 122"/>
    <scatter of="leaf" coverage="1.5" scale="1.2" area="circle 0 0 130"/>
  </first>
  <first>
    <scatter if-has="leaf grain noodle" of="vegetable fruit pulse protein cheese aromatic pasta bread flatbread" limit="6" coverage=".7" scale="1.1" max-extent="27" area="circle 0 0 112"/>
    <scatter of="piece pasta bread flatbread dal" limit="6" coverage="1.35" scale="1.2" area="circle 0 0 122"/>
  </first>
  <include if-title="gado|pasembur|karedok|bang bang" part="spread" main="#cf8a45" transform="scale(.7 1)"/>
  <include if-title="huancaina|ocopa" part="spread" main="#f6cb4a" transform="scale(.8 1.2)"/>
  <include part="garnish" transform="scale(1.08)"/>
  <include part="fried-egg"/>
</g>
