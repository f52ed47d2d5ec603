<g>
  <include part="table"/>
  <include part="fork"/>
  <include part="bowl"/>
  <circle r="108" fill="{piece sauce 40 -12}"/>
  <include if-has="grain" part="grain-bed" main="{grain}"/>
  <include if-has="noodle" part="noodle-nest" main="{noodle}"/>
  <first>
    <scatter if-has="grain noodle" of="leaf" coverage=".3" area="circle 0 0 122"/>
    <scatter of="leaf" coverage="1.5" scale="1.2" area="circle 0 0 130"/>
  </first>
  <first>
    <scatter if-has="leaf grain noodle" of="vegetable fruit pulse protein cheese aromatic pasta bread flatbread" limit="6" coverage=".7" scale="1.1" max-extent="27" area="circle 0 0 112"/>
    <scatter of="piece pasta bread flatbread dal" limit="6" coverage="1.35" scale="1.2" area="circle 0 0 122"/>
  </first>
  <include part="garnish" transform="scale(1.08)"/>
  <include part="fried-egg"/>
</g>
