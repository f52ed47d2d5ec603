<g>
  <include part="table"/>
  <include part="utensil"/>
  <include part="bowl"/>
  <circle r="116" fill="{noodle #e9a63f 40 sauce 60 -22}"/>
  <first>
    <include if-has="dark_sauce hot_sauce puree" part="noodle-nest" main="{noodle #f2b84e 45 sauce 32 +6}"/>
    <include part="noodle-nest" main="{noodle sauce 27 +6}"/>
  </first>
  <g if-has="puree">
    <scatter shape="curd" colour="{sauce}" coverage="2" scale="1.3" shadow="none" area="circle 0 0 66"/>
  </g>
  <first>
    <scatter if-title="balls\b|polpette" shape="ball" colour="#a05a2c" count="6" area="circle 0 0 76"/>
    <scatter if-has="puree" of="piece" form="cooked" coverage=".45" coat="{sauce} 15" area="circle 0 0 74"/>
    <scatter of="piece" form="cooked" coverage=".36" scale="1.1" coat="{sauce} 8" area="circle 0 0 108"/>
  </first>
  <include part="garnish"/>
  <include part="fried-egg"/>
</g>
