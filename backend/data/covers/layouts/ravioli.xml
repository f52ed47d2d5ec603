<g>
  <include part="table"/>
  <include part="fork"/>
  <include part="plate" main="{tint}"/>
  <circle r="104" fill="{sauce}"/>
  <ring shape="ravioli" colour="#f7d888" radius="74" count="7" angle="20" scale="1.1"/>
  <scatter shape="ravioli" colour="#f7d888" count="1" scale="1.1" area="circle 0 0 4"/>
  <include part="garnish"/>
</g>
