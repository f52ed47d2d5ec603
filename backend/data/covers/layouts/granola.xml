<g>
  <include part="table"/>
  <include part="spoon"/>
  <include part="bowl"/>
  <first>
    <include if-has="milk yogurt" part="liquid" main="#fdf7e8"/>
    <circle r="112" fill="{batter #a8642c 60 -10}"/>
  </first>
  <first>
    <scatter if-has="cocoa" shape="mince" colour="#74401f" count="150" scale="1.6" area="circle 0 0 112"/>
    <scatter shape="mince" colour="{batter #d3913f 55}" count="150" scale="1.6" area="circle 0 0 112"/>
  </first>
  <scatter of="oat grain" count="70" shadow="none" area="circle 0 0 108"/>
  <include part="porridge-toppings"/>
</g>
